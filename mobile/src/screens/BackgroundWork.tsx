import { useAfterFirstFrame } from '@/hooks/useAfterFirstFrame';
import { useAllClaims } from '@/hooks/useClaims';
import { useContractCopies } from '@/hooks/useContractCopies';
import { useManualsAhead } from '@/hooks/useManualsAhead';
import { useDeployment } from '@/hooks/useMe';
import { useQueueSending } from '@/hooks/useQueueSending';

import { useLaterScreensAhead } from './later';

function Work() {
  useLaterScreensAhead();
  useDeployment();
  useQueueSending();
  useAllClaims();
  useContractCopies();
  useManualsAhead();
  return null;
}

/** What runs for as long as an account is signed in, whichever screen is open. */
export const BackgroundWork = () => useAfterFirstFrame() && <Work />;
