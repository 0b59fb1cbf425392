import { showToast } from '@/components/ui/Toast';
import { useAfterFirstFrame } from '@/hooks/useAfterFirstFrame';
import { useSyncReadMarks } from '@/hooks/useClaims';
import { useContractCopies } from '@/hooks/useContractCopies';
import { useResumeInterruptedPick } from '@/hooks/useInterruptedPick';
import { useSyncManualPlaces } from '@/hooks/useManualPlaces';
import { useDeployment } from '@/hooks/useMe';
import { usePrefetchFileLists } from '@/hooks/usePrefetchFileLists';
import { usePrefetchManuals } from '@/hooks/usePrefetchManuals';
import { useQueueSending } from '@/hooks/useQueueSending';
import { t } from '@/i18n';

import { lazyBackgroundWork, usePrefetchScreens } from './lazy';

const TopicPagesPrefetch = lazyBackgroundWork('TopicPagesPrefetch');

function Work() {
  usePrefetchScreens();
  useDeployment();
  useQueueSending();
  useSyncReadMarks();
  useContractCopies();
  usePrefetchFileLists();
  usePrefetchManuals();
  useSyncManualPlaces((reason) => showToast(reason, 'bad'));
  useResumeInterruptedPick(() => showToast(t.common.pickInterrupted, 'bad'));
  return <TopicPagesPrefetch />;
}

/** What runs for as long as an account is signed in, whichever screen is open. */
export const BackgroundWork = () => useAfterFirstFrame() && <Work />;
