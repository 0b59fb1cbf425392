import { HOUR_MS, MINUTE_MS } from '@warranty-garage/domain';

import { isApiError } from '@/services/api/errors';
import { deliver } from './delivery';
import type { Acknowledgement, OnAcknowledged, QueuePorts } from './ports';
import { isItem, isSendable, type QueueItem, type QueueRecord } from './records';
import { Refused } from './request';
import type { QueueStore } from './store';

/** A slow upload takes one lane, and the other items pass it. */
const LANES = 3;
const FIRST_WAIT_MS = 2000;
const LONGEST_WAIT_MS = 5 * MINUTE_MS;
const LONGEST_RETRY_AFTER_MS = HOUR_MS;

interface SenderOptions {
  signal: AbortSignal;
  onChange: () => void;
  onAcknowledged: OnAcknowledged;
}

interface Wait {
  from: number;
  ms: number;
}

/** A clock that is set back ends a wait, which would otherwise last until the clock had caught up. */
const leftOf = (wait: Wait | undefined, now: number) =>
  wait && now >= wait.from ? Math.max(0, wait.from + wait.ms - now) : 0;

/** A claim leaves a receipt, which tells the confirmation its number whichever tab sent it. */
function afterAcknowledgement(item: QueueItem, reply: Acknowledgement, savedAt: string): QueueRecord | undefined {
  if (item.kind !== 'claim' || reply.kind !== 'claim') return undefined;
  const { id: claimId, claimNumber, assetId } = reply.claim;
  return { kind: 'receipt', id: item.id, assetId, savedAt, files: [], claimId, claimNumber };
}

/** Whether the owner has edited an item, or begun to, since an attempt read it. */
const wasEdited = (item: QueueItem, current: QueueItem) => !!current.edit || current.savedAt !== item.savedAt;

/** A claim's messages go one at a time, so that they arrive in the order written. */
const isNextInLine = (item: QueueItem, _at: number, items: QueueItem[]) =>
  item.kind !== 'claim_message' ||
  item === items.find((each) => each.kind === item.kind && each.claimId === item.claimId);

/** Decides when each item is tried. Nothing that it holds needs to outlive the app. */
export function createSender(
  ports: QueuePorts,
  store: QueueStore,
  { signal, onChange, onAcknowledged }: SenderOptions,
) {
  /** The items in flight, each with the share of it that has gone. */
  const progress = new Map<string, number>();
  const backoff = new Map<string, Wait & { failures: number }>();
  /** `Retry-After` speaks for the whole server, and reconnecting doesn't cancel it. */
  let pause: Wait | undefined;
  let cancelTimer = () => {};

  /** Changes an item unless it was edited, moved, discarded or finished by another tab since this attempt began. */
  async function amend(item: QueueItem, fields: Partial<Pick<QueueItem, 'files' | 'refusal'>>): Promise<void> {
    const isSame = (record?: QueueRecord): record is QueueItem =>
      !!record && isItem(record) && !wasEdited(item, record) && record.assetId === item.assetId;
    const after = await store.change(item.id, (current) => (isSame(current) ? { ...current, ...fields } : current));
    if (!isSame(after)) throw new Error('The item has changed.');
  }

  function showProgress(id: string, fraction: number) {
    const rounded = Math.round(fraction * 50) / 50;
    if (!progress.has(id) || progress.get(id) === rounded) return;
    progress.set(id, rounded);
    onChange();
  }

  async function send(id: string): Promise<void> {
    // Another tab may have got further, or the owner may have discarded the item there.
    const item = await store.change(id, (current) => current);
    if (!item || !isSendable(item)) return;
    try {
      const reply = await deliver(
        {
          ports,
          signal,
          onProgress: (fraction) => showProgress(item.id, fraction),
          saveFiles: (files) => amend(item, { files }),
        },
        item,
      );
      if (signal.aborted) return;
      await onAcknowledged(reply);
      // The server doesn't have an edit made meanwhile. It stays, and its own attempt will say so.
      await store.change(item.id, (current) =>
        current && isItem(current) && wasEdited(item, current)
          ? current
          : afterAcknowledgement(item, reply, new Date(ports.now()).toISOString()),
      );
    } catch (error) {
      if (!(error instanceof Refused) || signal.aborted) throw error;
      await amend(item, { refusal: error.refusal });
    }
  }

  function backOff(id: string, error: unknown) {
    const failures = (backoff.get(id)?.failures ?? 0) + 1;
    const wait = Math.min(FIRST_WAIT_MS * 2 ** (failures - 1), LONGEST_WAIT_MS);
    const from = ports.now();
    // Phones that lost the server together shouldn't all come back together.
    backoff.set(id, { failures, from, ms: (wait * (1 + ports.random())) / 2 });
    const askedToWait = Math.min((isApiError(error) && error.retryAfterMs) || 0, LONGEST_RETRY_AFTER_MS);
    if (askedToWait > leftOf(pause, from)) pause = { from, ms: askedToWait };
  }

  async function run(item: QueueItem): Promise<void> {
    progress.set(item.id, 0);
    onChange();
    await send(item.id).then(
      () => backoff.delete(item.id),
      (error: unknown) => backOff(item.id, error),
    );
    progress.delete(item.id);
    onChange();
    drain();
  }

  /** Starts what is due, and sets a timer for what comes due next. */
  function drain(): void {
    cancelTimer();
    if (signal.aborted || !ports.isOnline()) return;
    const now = ports.now();
    const dueIn = ({ id }: QueueItem) => Math.max(leftOf(backoff.get(id), now), leftOf(pause, now));
    const failures = ({ id }: QueueItem) => backoff.get(id)?.failures ?? 0;
    const waiting = store
      .all()
      .filter(isSendable)
      .filter(isNextInLine)
      .filter(({ id }) => !progress.has(id))
      .sort((a, b) => failures(a) - failures(b));
    const due = waiting.filter((item) => dueIn(item) === 0);
    for (const item of due.slice(0, LANES - progress.size)) void run(item);
    const soonest = Math.min(...waiting.map(dueIn).filter((ms) => ms > 0));
    if (soonest < Infinity) cancelTimer = ports.setTimer(drain, soonest);
  }

  signal.addEventListener('abort', () => cancelTimer());

  return {
    drain,
    progressOf: (id: string) => progress.get(id),
    /** Things have changed for the better, so the waits so far no longer apply. */
    wake() {
      backoff.clear();
      drain();
    },
  };
}
