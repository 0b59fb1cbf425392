const EXTENSION = /(?<=\d)[\s,;(]*(?:extension|ext|x)[\s.:=]*(?=\d)/i;

const KEYPAD = ['', '', 'abc', 'def', 'ghi', 'jkl', 'mno', 'pqrs', 'tuv', 'wxyz'];

/** The dialer's link for a phone number. Letters become their keys, and an extension follows a pause. */
export const telUrl = (phone: string): string =>
  `tel:${phone
    .replace(EXTENSION, ',')
    .replace(/[^\d+,;#*a-z]/gi, '')
    .replace(/[a-z]/gi, (letter) => String(KEYPAD.findIndex((key) => key.includes(letter.toLowerCase()))))
    .replaceAll('#', '%23')}`;
