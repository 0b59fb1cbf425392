import type { Asset } from '@warranty-garage/domain';

import { t } from '@/i18n';

/** "2021 Ford F-150", then the end of the VIN if it has a twin. */
export const describeAsset = ({ year, make, model }: Pick<Asset, 'year' | 'make' | 'model'>, tail?: string): string =>
  `${year} ${make} ${model}${tail ? ` · ${t.garage.endingIn(tail)}` : ''}`;
