/** Thrown for a cell that has no single meaning. It is no `Error`, since a million stack traces would cost minutes. */
export class Unreadable {
  constructor(
    readonly message: string,
    /** The doubt is about the file and not the row, so skipping the row won't do: an option must settle it. */
    readonly needsOption = false,
  ) {}
}
