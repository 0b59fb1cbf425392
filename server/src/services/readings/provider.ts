import { type Context, perContext } from '../../core/context';
import { Problem } from '../../core/problems';
import type { CarProvider } from '../../providers/connected-car/provider';
import type { SmartcarSettings } from '../../providers/connected-car/settings';
import { smartcar } from '../../providers/connected-car/smartcar';

const slot = perContext((ctx) => {
  const closing = new AbortController();
  const unfinished = new Set<Promise<void>>();
  ctx.onClose(async () => {
    closing.abort();
    await detachedCalls(ctx);
  });
  const open = (settings: SmartcarSettings) => smartcar(settings, { now: ctx.now, closing: closing.signal });
  return { open, unfinished, provider: ctx.settings.smartcar && open(ctx.settings.smartcar) };
});

/** Null until the operator sets the provider's keys. */
export const carProvider = (ctx: Context): CarProvider | null => slot(ctx).provider;

export function requiredProvider(ctx: Context): CarProvider {
  const provider = carProvider(ctx);
  if (!provider) throw new Problem(409, 'connect_not_set_up', 'Connecting a car isn’t set up on this server.');
  return provider;
}

/** The sandbox uses this to install the simulator. */
export function replaceProvider(ctx: Context, settings: SmartcarSettings): void {
  slot(ctx).provider = slot(ctx).open(settings);
}

export async function detachedCalls(ctx: Context): Promise<void> {
  await Promise.all(slot(ctx).unfinished);
}

/** Lets a call outlive its request. The server waits for it before it closes the database. */
export function detached(ctx: Context, work: Promise<void>): Promise<void> {
  const { unfinished } = slot(ctx);
  const settled = work
    .catch((err: unknown) => ctx.log.error({ err }, 'could not read a car'))
    .finally(() => unfinished.delete(settled));
  unfinished.add(settled);
  return settled;
}
