import type { Manual } from '@warranty-garage/domain';

import { t } from '@/i18n';

/** A near match's label comes first, so that cutting a long title short never hides it. */
export const manualTitle = ({ title, differs }: Manual): string =>
  differs ? `${t.manuals.near.differs[differs]} · ${title}` : title;

/** Such as "2022–2024 Toyota Corolla". */
export const coveredModels = ({ yearFrom, yearTo, make, model }: Manual): string =>
  `${[...new Set([yearFrom, yearTo])].join('–')} ${make} ${model}`;
