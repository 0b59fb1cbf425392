export const MIN_DESCRIPTION_LENGTH = 20;
export const MAX_DESCRIPTION_LENGTH = 1000;
export const MAX_PHOTOS_AT_ONCE = 10;
/** Photos and attached glovebox documents together. */
export const MAX_CLAIM_PHOTOS = 30;
export const MAX_MESSAGE_LENGTH = 2000;
export const MAX_CLAIM_REPLIES = 100;
/** The server no longer has a photo that a request names. Uploading it again mends that. */
export const PHOTOS_MISSING = 'photos_missing';
