import { CELL_BREAK, CELL_LINE_BREAK } from '@warranty-garage/domain/manuals/paragraphs';
import { StyleSheet } from 'react-native';

import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';

const MAX_COLUMNS = 3;
const LONGEST_CELL = 60;

/** A table too wide for a phone is turned on its side, with each cell beside its column's title. */
function fitted(rows: string[][]): string[][] {
  const [titles = [], ...body] = rows.filter(({ length }) => length > 1);
  const isWide = titles.length > MAX_COLUMNS && body.length > 0 && body.every(({ length }) => length === titles.length);
  if (!isWide || titles.some((title) => /^\d/.test(title))) return rows;
  return rows
    .filter((cells) => cells !== titles)
    .flatMap((cells) => (cells.length > 1 ? cells.map((cell, column) => [titles[column] ?? '', cell]) : [cells]));
}

/** A row with fewer cells than its table lacks the first ones, as a row of column titles does. */
function TableRow({ cells, width }: { cells: string[]; width: number }) {
  const [label, ...values] = [...Array<string>(width - cells.length).fill(''), ...cells];
  if (width === 2 && cells.some(({ length }) => length > LONGEST_CELL)) {
    return (
      <Column gap="xs">
        <Text variant="label" tone="muted">
          {label}
        </Text>
        <Text selectable>{values[0]}</Text>
      </Column>
    );
  }
  return (
    <Row align="flex-start" gap="gap">
      <Text variant="label" tone="muted" style={styles.cell}>
        {label}
      </Text>
      {values.map((value, column) => (
        <Text key={column} selectable variant="label" style={width === 2 ? styles.onlyValue : styles.cell}>
          {value}
        </Text>
      ))}
    </Row>
  );
}

export function FactLines({ lines }: { lines: string[] }) {
  const rows = fitted(lines.map((line) => line.replaceAll(CELL_LINE_BREAK, '\n').split(CELL_BREAK)));
  const width = Math.max(...rows.map(({ length }) => length));
  return rows.map((cells, at) =>
    cells.length > 1 ? (
      <TableRow key={at} cells={cells} width={width} />
    ) : (
      <Text key={at} selectable>
        {cells[0]?.replace(/^• /, '')}
      </Text>
    ),
  );
}

const styles = StyleSheet.create({ cell: { flex: 1 }, onlyValue: { flex: 1.5 } });
