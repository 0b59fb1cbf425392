import type { Manual, ManualText, RenderedPage } from '@warranty-garage/domain';

export const PDF_BYTES = '%PDF-1.4 a manual';

export const aManualFile = (changes: Partial<NonNullable<Manual['file']>> = {}): Manual['file'] => ({
  storageId: 's1',
  mimeType: 'application/pdf',
  sizeBytes: PDF_BYTES.length,
  textState: 'ready',
  pageCount: 3,
  ...changes,
});

export const aManual = (changes: Partial<Manual> = {}): Manual => ({
  id: 'm1',
  source: 'catalog',
  make: 'Honda',
  model: 'Accord',
  year: 2024,
  yearFrom: 2023,
  yearTo: 2025,
  title: 'Accord guide',
  kind: 'owners_manual',
  language: 'en',
  url: 'https://example.com/accord',
  file: aManualFile(),
  ...changes,
});

export const MANUAL_TEXT: ManualText = {
  pages: ['Tire pressure\nInflate to 35 psi.', 'Jump starting\nConnect the red cable first.', 'Towing\nUse a flatbed.'],
  outline: ['Tire pressure', 'Jump starting', 'Towing'].map((title, at) => ({ title, page: at + 1, depth: 0 })),
};

export const aPage = (changes: Partial<RenderedPage> = {}): RenderedPage => ({
  image: 'UklGRg==',
  sizeBytes: 100_000,
  width: 1000,
  height: 600,
  columns: [
    { x: 0, width: 500 },
    { x: 500, width: 500 },
  ],
  words: [
    ['Jump', 520, 30, 80, 30],
    ['starting', 610, 30, 110, 30],
    ['Connect', 520, 80, 90, 20],
  ],
  ...changes,
});
