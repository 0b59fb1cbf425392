export const MAX_DOCUMENT_MB = 20;
export const MAX_DOCUMENT_BYTES = MAX_DOCUMENT_MB * 1024 * 1024;

/** The accepted types, with the extension that a shared copy gets. */
const EXTENSIONS = {
  'application/pdf': 'pdf',
  'image/jpeg': 'jpg',
  'image/png': 'png',
  'image/heic': 'heic',
} as const;

export type DocumentType = keyof typeof EXTENSIONS;

export const DOCUMENT_TYPES = Object.keys(EXTENSIONS) as DocumentType[];

/** Maps what a content sniffer reports to an accepted type. Some cameras brand HEIC by its container, HEIF. */
export function acceptedType(sniffed: string | undefined): DocumentType | null {
  const type = sniffed === 'image/heif' ? 'image/heic' : sniffed;
  return DOCUMENT_TYPES.find((accepted) => accepted === type) ?? null;
}

/** How much of a file `detectDocumentType` needs. PDF readers look this far for the header. */
export const FILE_HEAD_BYTES = 1024;

const PDF_HEADER = /%PDF-\d\.\d/;
/** These can hold an uncompressed PDF near their start. */
const ARCHIVE_TYPE = /\b(zip|tar|rar|7z)\b/;

/** A file's accepted type, from its first bytes and the MIME types that their signature matches. */
export function detectDocumentType(head: Uint8Array, signatureTypes: string[]): DocumentType | null {
  const bySignature = signatureTypes.map(acceptedType).find(Boolean);
  if (bySignature) return bySignature;
  if (signatureTypes.some((type) => ARCHIVE_TYPE.test(type))) return null;
  return PDF_HEADER.test(String.fromCharCode(...head.subarray(0, FILE_HEAD_BYTES))) ? 'application/pdf' : null;
}

export const isPhoto = (mimeType: string | null): boolean => mimeType?.startsWith('image/') ?? false;

const KNOWN_EXTENSION = /\.(pdf|jpe?g|png|hei[cf])$/i;
const UNSAFE_IN_FILE_NAMES = /[/\\:*?"<>|\p{Cc}]+/gu;
/** File systems allow 255 bytes, and a character takes up to four. */
const MAX_NAME_CHARACTERS = 60;

export const withoutExtension = (name: string): string => name.replace(KNOWN_EXTENSION, '');

/** The title as a file name that any system takes, ending in the extension of the file's real type. */
export function documentFileName(title: string, mimeType: string | null): string {
  const safe = withoutExtension(title)
    .replace(UNSAFE_IN_FILE_NAMES, ' ')
    .replace(/^[.\s]+/, '');
  const name = [...safe].slice(0, MAX_NAME_CHARACTERS).join('').trim() || 'Document';
  const type = acceptedType(mimeType ?? undefined);
  return type === null ? name : `${name}.${EXTENSIONS[type]}`;
}
