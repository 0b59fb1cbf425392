import type { ClaimStatus } from '@warranty-garage/domain';

import type { IconName } from '@/constants/icons';
import type { Tone } from '@/constants/theme';

export const CLAIM_STYLES: Record<ClaimStatus, { tone: Tone; icon: IconName }> = {
  submitted: { tone: 'accent', icon: 'send' },
  in_review: { tone: 'warning', icon: 'search' },
  approved: { tone: 'good', icon: 'good' },
  denied: { tone: 'bad', icon: 'denied' },
  paid: { tone: 'good', icon: 'money' },
  closed: { tone: 'neutral', icon: 'locked' },
};
