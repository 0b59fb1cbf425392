import { useAllClaims } from '@/hooks/useClaims';
import { useContractCopies } from '@/hooks/useContractCopies';
import { useManualsAhead } from '@/hooks/useManualsAhead';
import { useDeployment } from '@/hooks/useMe';
import { useQueueSending } from '@/hooks/useQueueSending';

/** What runs for as long as an account is signed in, whichever screen is open. */
export default function BackgroundWork() {
  useDeployment();
  useQueueSending();
  useAllClaims();
  useContractCopies();
  useManualsAhead();
  return null;
}
