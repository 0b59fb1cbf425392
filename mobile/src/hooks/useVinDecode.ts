import { useMutation } from '@tanstack/react-query';

import { decodeVin } from '@/services/api/warranty';

/** Any decoded field may be null. It rejects with the code `vin_not_decoded` when nothing is known. */
export const useVinDecode = () => useMutation({ mutationFn: decodeVin });
