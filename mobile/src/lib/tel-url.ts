const EXTENSION = /(?<=\d)[\s,;(]*(?:extension|ext|x)[\s.:=]*(?=\d)/i;

/** The dialer's link for a phone number as people write it. An extension is dialed after a pause. */
export const telUrl = (phone: string): string =>
  `tel:${phone
    .replace(EXTENSION, ',')
    .replace(/[^\d+,;#*a-z]/gi, '')
    .replaceAll('#', '%23')}`;
