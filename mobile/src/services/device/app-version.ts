/** A phone's app is updated by its store. The web twin calls `onReady` with the way to switch to a new version. */
export const watchForNewVersion = (_onReady: (switchOver: () => void) => void): (() => void) | undefined => undefined;
