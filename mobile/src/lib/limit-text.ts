import {
  type Limit,
  limitAsWrittenKm,
  type LimitKind,
  nearestFirst,
  type OutdatedOdometer,
} from '@warranty-garage/domain';

import { t } from '@/i18n';

import { spanOfDays } from './coverage-text';
import type { Format } from './format';

interface Figures {
  /** What is left: "14 months", "6,044 mi". */
  amount: string;
  /** Where it ends: "Mar 1, 2027", "36,000 mi". */
  end: string;
  /** For a bar whose end is already on screen: "Mar 2025 – Mar 2031", "Now 29,956 mi". */
  progress: string;
}

const FIGURES: { [Kind in LimitKind]: (limit: Limit<Kind>, format: Format) => Figures } = {
  time: ({ start, end, left }, format) => ({
    amount: spanOfDays(left ?? 0),
    end: format.day(end),
    progress: t.limits.span(format.month(start), format.month(end)),
  }),
  distance({ start, end, current, roundedDown }, format) {
    const limitKm = roundedDown ? limitAsWrittenKm(end, format.distanceUnit) : end;
    return {
      amount: format.distanceBetween(current ?? start, limitKm),
      end: format.distance(limitKm),
      progress: t.limits.now(format.distance(current ?? start)),
    };
  },
};

/** Everything that the app says of one limit. */
export function limitText<Kind extends LimitKind>(limit: Limit<Kind>, format: Format) {
  const figures = FIGURES[limit.kind](limit, format);
  const { name, used, unknown, ends, ended } = t.limits.kinds[limit.kind];
  const left = t.warranty.left(figures.amount);
  return { ...figures, name, used, unknown, left, ends: ends(figures.end), ended: ended(figures.end) };
}

export type LimitText = ReturnType<typeof limitText>;

/** What is left of each limit that has a reading, the nearest first. */
export const amountsLeft = (limits: Limit[], format: Format): string[] =>
  nearestFirst(limits).map((limit) => limitText(limit, format).amount);

/** "The odometer was 30,000 mi, 150 days ago." */
export const lastReadingText = ({ odometerKm, ageDays }: OutdatedOdometer, format: Format): string =>
  t.limits.outdated.lastReading(format.distance(odometerKm), t.common.age.days(ageDays));
