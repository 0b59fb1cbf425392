/** Thrown for a cell that has no single meaning. It is no `Error`, since a million stack traces would cost minutes. */
export class Unreadable {
  constructor(
    readonly message: string,
    /** The ambiguity is in the whole file, so skipping the row doesn't help: an option must resolve it. */
    readonly needsOption = false,
  ) {}
}
