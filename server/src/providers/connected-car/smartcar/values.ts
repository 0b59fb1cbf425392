import { type TirePosition, toKm, toKpa } from '@warranty-garage/domain';
import type { Timed } from '@warranty-garage/domain/readings/odometer';
import type { ReportedCharging } from '@warranty-garage/domain/readings/state';
import * as z from 'zod';

const unit = z.string().toLowerCase().nullish();
const measureSchema = z.object({ value: z.number(), unit });
const tiresSchema = z.object({
  unit,
  rowCount: z.number().default(2),
  columnCount: z.number().default(2),
  values: z.array(z.object({ row: z.number(), column: z.number(), tirePressure: z.number().nullish() })),
});

const KPA_PER_BAR = 100;
/** A pressure up to this is in bar, and a higher one is in kPa. */
const HIGHEST_BAR = 7;

export function odometerKm(body: unknown): number | undefined {
  const measure = measureSchema.safeParse(body).data;
  if (!measure) return undefined;
  if (measure.unit === 'miles' || measure.unit === 'mi') return toKm(measure.value, 'mi');
  return ['km', 'kilometers'].includes(measure.unit ?? 'km') ? toKm(measure.value, 'km') : undefined;
}

/** Some makers still send a fraction, with no unit. */
export function percent(body: unknown): number | undefined {
  const measure = measureSchema.safeParse(body).data;
  if (!measure) return undefined;
  return !measure.unit && measure.value <= 1 ? Math.round(measure.value * 1000) / 10 : measure.value;
}

/** The unit is unreliable between bar and kPa, so the size of the whole set decides between those two. */
export function tiresKpa(body: unknown): Partial<Record<TirePosition, number>> {
  const tires = tiresSchema.safeParse(body).data;
  if (!tires) return {};
  const highest = Math.max(0, ...tires.values.map(({ tirePressure }) => tirePressure ?? 0));
  const inBar = highest >= 1 && highest < HIGHEST_BAR;
  const at = (row: number, column: number) => {
    const pressure = tires.values.find((tire) => tire.row === row && tire.column === column)?.tirePressure;
    if (typeof pressure !== 'number') return undefined;
    if (tires.unit === 'psi') return toKpa(pressure, 'psi');
    return inBar ? Math.round(pressure * KPA_PER_BAR) : pressure;
  };
  const [rear, right] = [tires.rowCount - 1, tires.columnCount - 1];
  return { fl: at(0, 0), fr: at(0, right), rl: at(rear, 0), rr: at(rear, right) };
}

type Flag = Timed<unknown> | undefined;

/** Three signals make one state. They can be a day apart, so the newer wins where they disagree. */
export function chargingState(isCharging: Flag, detail: Flag, cable: Flag): Timed<ReportedCharging> | undefined {
  const flow = isCharging && (!detail || isCharging.at >= detail.at) ? isCharging : detail;
  const flowing = flow?.value === true || flow?.value === 'CHARGING';
  const flowAt = flow?.at ?? '';
  if (cable?.value === false && (!flowing || cable.at > flowAt)) return { value: 'unplugged', at: latest(cable.at) };
  if (flowing) return { value: 'charging', at: flowAt };
  if (cable?.value === true) return { value: 'plugged', at: latest(cable.at) };
  if (detail?.value === 'FULLY_CHARGED') return { value: 'plugged', at: latest(detail.at) };
  return flow?.value === false || flow?.value === 'NOT_CHARGING' ? { value: 'not_charging', at: flowAt } : undefined;

  function latest(at: string) {
    return at > flowAt ? at : flowAt;
  }
}
