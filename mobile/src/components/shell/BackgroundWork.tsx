import { useContractCopies } from '@/hooks/useContractCopies';
import { useManualsAhead } from '@/hooks/useManualsAhead';
import { useDeployment } from '@/hooks/useMe';
import { useQueueSending } from '@/hooks/useQueueSending';

/** What runs for as long as an account is signed in, whichever screen is open. */
export default function BackgroundWork() {
  useDeployment();
  useQueueSending();
  useContractCopies();
  useManualsAhead();
  return null;
}
