import { showToast } from '@/components/ui/Toast';
import { useAfterFirstFrame } from '@/hooks/useAfterFirstFrame';
import { useSyncReadMarks } from '@/hooks/useClaims';
import { useContractCopies } from '@/hooks/useContractCopies';
import { useResumeInterruptedPick } from '@/hooks/useInterruptedPick';
import { useDeployment } from '@/hooks/useMe';
import { usePrefetchFileLists } from '@/hooks/usePrefetchFileLists';
import { usePrefetchManuals } from '@/hooks/usePrefetchManuals';
import { useQueueSending } from '@/hooks/useQueueSending';
import { t } from '@/i18n';

import { usePrefetchScreens } from './lazy';

function Work() {
  usePrefetchScreens();
  useDeployment();
  useQueueSending();
  useSyncReadMarks();
  useContractCopies();
  usePrefetchFileLists();
  usePrefetchManuals();
  useResumeInterruptedPick(() => showToast(t.common.pickInterrupted, 'bad'));
  return null;
}

/** What runs for as long as an account is signed in, whichever screen is open. */
export const BackgroundWork = () => useAfterFirstFrame() && <Work />;
