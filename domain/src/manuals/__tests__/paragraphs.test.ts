import { expect, it } from 'vitest';

import { toParagraphs } from '../paragraphs';

const plain = (text) => ({ text, marked: false });

it('tells headings, steps, bullets and table rows from running text', () => {
  const page = '6.3 Fuses\n2. Pull it.\n• Look.\nHorn · 15A\n2.5 liters will do.\n–20 °F or less';
  expect(toParagraphs([plain(page)])).toMatchObject([
    { kind: 'heading' },
    { kind: 'item', step: '2', pieces: [plain('Pull it.')] },
    { kind: 'item', step: null, pieces: [plain('Look.')] },
    { kind: 'row', cells: [[plain('Horn')], [plain('15A')]] },
    { kind: 'body', pieces: [plain('2.5 liters will do.')] },
    { kind: 'body', pieces: [plain('–20 °F or less')] },
  ]);
});

it('keeps the marks of a step whose number was searched for', () => {
  const twelve = { text: '12', marked: true };
  expect(toParagraphs([twelve, plain('. Use '), twelve, plain(' volts.')])).toEqual([
    { kind: 'item', step: '12', pieces: [plain('Use '), twelve, plain(' volts.')] },
  ]);
});
