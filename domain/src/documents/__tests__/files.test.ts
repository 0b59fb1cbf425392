import fc from 'fast-check';
import { expect, test } from 'vitest';

import { detectDocumentType, documentFileName } from '../files';

test.each([
  ['TÜV Prüfung.pdf', 'application/pdf', 'TÜV Prüfung.pdf'],
  ['photo.jpg', 'image/heic', 'photo.heic'],
  ['Tires 6/2026', 'image/jpeg', 'Tires 6 2026.jpg'],
  ['Policy no. 12.3', 'image/png', 'Policy no. 12.3.png'],
  ['../..', 'application/pdf', 'Document.pdf'],
])('%s as %s is named %s', (title, mimeType, name) => {
  expect(documentFileName(title, mimeType)).toBe(name);
});

test('any title gives one visible file name that fits a file system', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary', maxLength: 200, size: 'max' }), (title) => {
      const name = documentFileName(title, 'application/pdf');
      expect(name).toMatch(/^[^./\\\0][^/\\\0]*\.pdf$/);
      expect(encodeURIComponent(name).replace(/%../g, '.').length).toBeLessThanOrEqual(255);
    }),
  );
});

test.each([
  [[], 'application/pdf'],
  [['image/jpeg'], 'image/jpeg'],
  [['application/zip'], null],
  [['application/x-tar'], null],
])('with a late PDF header, a file whose signature says %o is %s', (signatureTypes, type) => {
  const head = Uint8Array.from(`${'x'.repeat(512)}%PDF-1.7`, (letter) => letter.charCodeAt(0));
  expect(detectDocumentType(head, signatureTypes)).toBe(type);
});
