import type { FileRef, ManualKind, ManualPlace, TextState } from '@warranty-garage/domain';
import type { Generated } from 'kysely';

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

/** What was read from a stored PDF. */
export interface PdfTextRow {
  storageId: string;
  state: TextState;
  pageCount: number | null;
  /** The `TEXT_VERSION` that read it. */
  textVersion: Generated<number>;
  scannedPages: Generated<number>;
  /** A `PageRange[]` as JSON. */
  damagedPages: Generated<string>;
  /** A `ManualText` as JSON. */
  content: string | null;
}

/** A page that was rendered, or found impossible to render: it then has no image or layout. */
export interface PdfPageRow {
  /** The PDF's storage id. The name differs, since this row doesn't keep the PDF. */
  pdfId: string;
  page: number;
  imageStorageId: string | null;
  /** Of the image and the layout. */
  sizeBytes: number;
  /** A `PageLayout` as JSON. */
  layout: string | null;
}

/** One of `catalogId` and `documentId` repeats `manualId`, so that the row goes with its manual. */
export interface ManualPlaceRow extends ManualPlace {
  userId: string;
  /** Its `placeKey`. */
  key: string;
  catalogId: string | null;
  documentId: string | null;
}

export interface ManualTables {
  /** `prerenderedPdfId` equals `storageId` once every page has been rendered. */
  manuals: ManualRow & { prerenderedPdfId: Generated<string> };
  pdfPages: PdfPageRow;
  manualPlaces: ManualPlaceRow;
  /** Near matches that an owner uses as an asset's own. */
  adoptedManuals: { assetId: string; manualId: string };
  pdfTexts: PdfTextRow;
  /** The operator's corrections to the bundled pages. A null `url` hides a make's page. */
  makerPages: { makeKey: string; make: string; url: string | null };
  fileLinks: { tokenHash: string; sessionId: string; kind: FileRef['kind']; fileId: string; expiresAt: string };
}
