import type { FileRef, ManualKind, TextState } from '@warranty-garage/domain';

/** Has either a `url` or the three columns of a file. */
export interface ManualRow {
  id: string;
  /** What makes two entries the same one, so that publishing twice changes nothing. */
  identity: string;
  make: string;
  makeKey: string;
  model: string;
  yearFrom: number;
  yearTo: number;
  title: string;
  kind: ManualKind;
  language: string;
  url: string | null;
  storageId: string | null;
  sizeBytes: number | null;
  sha256: string | null;
  updatedAt: string;
}

export interface ManualTables {
  manuals: ManualRow;
  /** For catalog and glovebox PDFs alike. `content` is a `ManualText` as JSON. */
  pdfTexts: { storageId: string; state: TextState; pageCount: number | null; content: string | null };
  /** The operator's corrections to the bundled pages. A null `url` hides a make's page. */
  makerPages: { makeKey: string; make: string; url: string | null };
  fileLinks: { tokenHash: string; sessionId: string; kind: FileRef['kind']; fileId: string; expiresAt: string };
}
