import type { Coverage, CoverageInput, DecodedVin, OdometerPoint, TypicalTerms } from '@warranty-garage/domain';

import { api } from './client';
import { createOnce } from './create-once';
import { isApiError } from './errors';

const NOT_DECODED = { year: null, make: null, model: null, type: null, fuel: null, usMarket: false };

/** Every field is null for a VIN that the server doesn't know. */
export const decodeVin = (vin: string): Promise<DecodedVin> =>
  api.get<DecodedVin>(`/vin/${encodeURIComponent(vin)}/decode`).catch((error: unknown) => {
    if (isApiError(error) && error.status === 404) return { ...NOT_DECODED, vin };
    throw error;
  });

export const updateCoverage = ({ assetId, id }: Coverage, input: CoverageInput) =>
  api.patch<Coverage>(`/assets/${assetId}/warranty/${id}`, input);

export const createCoverageOnce = (assetId: string) => createOnce(`/assets/${assetId}/warranty`, updateCoverage);

export const deleteCoverage = ({ assetId, id }: Coverage) => api.delete(`/assets/${assetId}/warranty/${id}`);

export const fetchTypicalTerms = (assetId: string) => api.get<TypicalTerms>(`/assets/${assetId}/typical-terms`);

export interface TypicalTermsChoice {
  /** Answers the question about the trim. Null takes the answer back. */
  trim?: string | null;
  /** Brings back the terms that the owner removed. */
  restore?: boolean;
}

export const applyTypicalTerms = (assetId: string, choice: TypicalTermsChoice) =>
  api.put<TypicalTerms>(`/assets/${assetId}/typical-terms`, choice);

export const fetchOdometerHistory = (assetId: string) =>
  api.get<OdometerPoint[]>(`/assets/${assetId}/odometer-history`);
