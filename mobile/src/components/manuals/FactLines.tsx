import { CELL_BREAK, CELL_LINE_BREAK } from '@warranty-garage/domain/manuals/paragraphs';
import { StyleSheet } from 'react-native';

import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';

const MAX_COLUMNS = 3;
/** With a longer label or value, a two-column table puts each value under its label. */
const [LONGEST_LABEL, LONGEST_VALUE] = [28, 60];

/** Rows that fit a phone, under the title of the column that they were taken from. */
interface Part {
  title?: string;
  rows: string[][];
}

/** A table too wide for a phone is split: by column if each is a variant, and otherwise by row. */
function fitted(rows: string[][]): Part[] {
  const width = Math.max(...rows.map(({ length }) => length));
  const first = rows.findIndex(({ length }) => length > 1);
  const titles = rows[first] ?? [];
  const count = [...rows.slice(first + 1), []].findIndex(({ length }) => length < width);
  if (width <= MAX_COLUMNS || count === 0 || titles.length < width - 1) return [{ rows }];

  const body = rows.slice(first + 1, first + 1 + count);
  if (titles.length === width && titles.some((title) => /^\d/.test(title))) return [{ rows }];
  const parts =
    titles.length < width
      ? titles.map((title, column) => ({ title, rows: body.map((cells) => [cells[0] ?? '', cells[column + 1] ?? '']) }))
      : body.map((cells) => ({ rows: cells.map((cell, column) => [titles[column] ?? '', cell]) }));
  return [{ rows: rows.slice(0, first) }, ...parts, { rows: rows.slice(first + 1 + count) }];
}

/** A row with fewer cells than its table lacks the first ones, as a row of column titles does. */
function TableRow({ cells, width, isStacked }: { cells: string[]; width: number; isStacked: boolean }) {
  const [label, ...values] = [...Array<string>(width - cells.length).fill(''), ...cells];
  if (isStacked) {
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

function Rows({ rows }: Part) {
  const width = Math.max(...rows.map(({ length }) => length));
  const isLong = ([label = '', value]: string[]) =>
    value !== undefined && (label.length > LONGEST_LABEL || value.length > LONGEST_VALUE);
  const isStacked = width === 2 && rows.some(isLong);
  return rows.map((cells, at) =>
    cells.length > 1 ? (
      <TableRow key={at} cells={cells} width={width} isStacked={isStacked} />
    ) : (
      <Text key={at} selectable>
        {cells[0]?.replace(/^• /, '')}
      </Text>
    ),
  );
}

export function FactLines({ lines }: { lines: string[] }) {
  const parts = fitted(lines.map((line) => line.replaceAll(CELL_LINE_BREAK, '\n').split(CELL_BREAK)));
  return (
    <Column gap="lg">
      {parts
        .filter(({ rows }) => rows.length > 0)
        .map(({ title, rows }, at) => (
          <Column key={at}>
            {title ? <Text variant="strong">{title}</Text> : null}
            <Rows rows={rows} />
          </Column>
        ))}
    </Column>
  );
}

const styles = StyleSheet.create({ cell: { flex: 1 }, onlyValue: { flex: 1.5 } });
