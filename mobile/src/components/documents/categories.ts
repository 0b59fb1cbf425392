import type { GloveboxCategory } from '@warranty-garage/domain';
import { GLOVEBOX_CATEGORIES } from '@warranty-garage/domain/schemas';

import type { IconName } from '@/constants/icons';
import { t } from '@/i18n';

export const CATEGORY_ICONS: Record<GloveboxCategory, IconName> = {
  registration: 'registration',
  insurance: 'insurance',
  service_record: 'repair',
  receipt: 'receipt',
  manual: 'manual',
  other: 'document',
};

export const CATEGORY_CHOICES = GLOVEBOX_CATEGORIES.map((value) => ({ value, label: t.documents.categories[value] }));

export const asCategory = (text: string | undefined): GloveboxCategory | undefined =>
  GLOVEBOX_CATEGORIES.find((category) => category === text);
