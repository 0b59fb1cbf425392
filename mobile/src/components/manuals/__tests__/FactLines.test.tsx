import { render, screen } from '@testing-library/react-native';

import { FactLines } from '@/components/manuals/FactLines';

function shownFor(...lines) {
  render(<FactLines lines={lines} />);
  return screen
    .getAllByText(/./)
    .map(({ props }) => props.children)
    .join(' | ');
}

test('a table with a column for each engine is shown one engine at a time', () => {
  expect(shownFor('1.2 · 1.6 · Diesel', 'Braked · 900 · 1100 · 1500', 'Unbraked · 500 · 600 · 750', '* In kg')).toBe(
    '1.2 | Braked | 900 | Unbraked | 500 | 1.6 | Braked | 1100 | Unbraked | 600 | Diesel | Braked | 1500 | Unbraked | 750 | * In kg',
  );
});

test('another wide table is shown with each cell beside its title', () => {
  expect(shownFor('Torque · Type · Size · Socket', '130 Nm · Cone · M14 · 22 mm')).toBe(
    'Torque | 130 Nm | Type | Cone | Size | M14 | Socket | 22 mm',
  );
});
