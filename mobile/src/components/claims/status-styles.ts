import type { IconName } from '@/constants/icons';
import type { Tone } from '@/constants/theme';
import type { ShownStatus } from '@/lib/claim-text';

export const CLAIM_STYLES: Record<ShownStatus, { tone: Tone; icon: IconName }> = {
  submitted: { tone: 'accent', icon: 'send' },
  in_review: { tone: 'warning', icon: 'search' },
  approved: { tone: 'good', icon: 'good' },
  denied: { tone: 'bad', icon: 'denied' },
  paid: { tone: 'good', icon: 'money' },
  withdrawn: { tone: 'bad', icon: 'denied' },
  unpaid: { tone: 'neutral', icon: 'excluded' },
  closed: { tone: 'neutral', icon: 'locked' },
};
