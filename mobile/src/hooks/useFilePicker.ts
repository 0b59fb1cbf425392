import { useEffect } from 'react';
import { createStore, useStore } from 'zustand';

import { deleteTempFile } from '@/services/device/local-file';
import { type ChosenFile, type PickedFile, prepareFiles, type RefusedFile } from '@/services/device/picked-file';
import { chooseFiles, type FileSource, type PickOptions } from '@/services/device/pickers';

import { useRecoverablePick } from './useInterruptedPick';

/** Why some or all of the chosen files weren't added. */
export type PickProblem =
  | { kind: 'denied'; source: FileSource }
  | { kind: 'failed'; error: unknown }
  | { kind: 'refused'; refused: RefusedFile[]; overLimit: number; limit: number };

interface PickState {
  /** The system picker that is open, or still handing over its files. */
  choosingFrom?: FileSource;
  /** How many files are being checked, compressed and saved. */
  preparing?: number;
  problem?: PickProblem;
}

interface Options extends Partial<PickOptions> {
  /** Runs when files have been chosen, before they are prepared. */
  onChosen?: () => unknown;
  onPicked: (files: PickedFile[]) => unknown;
}

const IDLE: PickState = {};

/** By key. It is kept outside components, since preparing goes on after a sheet or screen has closed. */
const states = createStore<Record<string, PickState>>(() => ({}));
const stateOf = (key: string) => states.getState()[key] ?? IDLE;
const setState = (key: string, state: PickState) => states.setState({ [key]: state });
const isBusy = ({ choosingFrom, preparing }: PickState) => !!choosingFrom || !!preparing;

/** Resolves when no pick is in progress, with false if the one that it waited for had a problem. */
function waitForPick(key: string): Promise<boolean> {
  if (!isBusy(stateOf(key))) return Promise.resolve(true);
  return new Promise((resolve) => {
    const unsubscribe = states.subscribe(() => {
      if (isBusy(stateOf(key))) return;
      unsubscribe();
      resolve(!stateOf(key).problem);
    });
  });
}

/** Picks and prepares files for the record that `key` names. */
export function useFilePicker(key: string, { photosOnly = false, limit = 1, onChosen, onPicked }: Options) {
  const state = useStore(states, () => stateOf(key));
  useEffect(() => () => void (stateOf(key).problem && setState(key, IDLE)), [key]);
  const fail = (error: unknown) => setState(key, { problem: { kind: 'failed', error } });

  async function prepare(chosen: ChosenFile[]): Promise<void> {
    if (chosen.length === 0) return setState(key, IDLE);
    const [fitting, extra] = [chosen.slice(0, limit), chosen.slice(limit)];
    setState(key, { preparing: fitting.length });
    extra.forEach(({ uri }) => deleteTempFile(uri));
    await onChosen?.();
    const { files, refused } = await prepareFiles(fitting, photosOnly);
    if (files.length > 0) await onPicked(files);
    const problem: PickProblem = { kind: 'refused', refused, overLimit: extra.length, limit };
    setState(key, files.length < chosen.length ? { problem } : IDLE);
  }

  const accept = (chosen: ChosenFile[]) => prepare(chosen).catch(fail);
  const track = useRecoverablePick(accept);

  /** Call it straight from a tap. */
  function pick(source: FileSource): void {
    if (stateOf(key).preparing) return;
    setState(key, { choosingFrom: source });
    track(source, chooseFiles(source, { photosOnly, limit })).then(
      (chosen) => (chosen === 'denied' ? setState(key, { problem: { kind: 'denied', source } }) : accept(chosen)),
      fail,
    );
  }

  return { ...state, pick, wait: () => waitForPick(key) };
}

export type FilePicker = ReturnType<typeof useFilePicker>;
