import type { Coverage, CoverageInput, DecodedVin, OdometerPoint, TypicalTerms } from '@warranty-garage/domain';

import { api } from './client';

export const decodeVin = (vin: string) => api.get<DecodedVin>(`/vin/${encodeURIComponent(vin)}/decode`);

export const createCoverage = (assetId: string, input: CoverageInput) =>
  api.post<Coverage>(`/assets/${assetId}/warranty`, input);

export const updateCoverage = ({ assetId, id }: Coverage, input: CoverageInput) =>
  api.patch<Coverage>(`/assets/${assetId}/warranty/${id}`, input);

export const deleteCoverage = ({ assetId, id }: Coverage) => api.delete(`/assets/${assetId}/warranty/${id}`);

export const fetchTypicalTerms = (assetId: string) => api.get<TypicalTerms>(`/assets/${assetId}/typical-terms`);

export const applyTypicalTerms = (assetId: string, trim?: string | null) =>
  api.put<TypicalTerms>(`/assets/${assetId}/typical-terms`, { trim });

export const fetchOdometerHistory = (assetId: string) =>
  api.get<OdometerPoint[]>(`/assets/${assetId}/odometer-history`);
