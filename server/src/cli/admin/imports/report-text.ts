import { looseKey } from '@warranty-garage/domain';

import { describeError, type ImportReport } from '../../../services/imports/report';
import { count } from '../frame/values';

const SHOWN_ERRORS = 50;
const SHOWN_ROW_NUMBERS = 20;

function verdict({ outcome, rows, created, changed, unchanged, skipped }: ImportReport): string {
  if (outcome === 'refused') return `Nothing was written: ${count(skipped)} of ${count(rows)} rows have errors.`;
  const counts = Object.entries({ created, changed, unchanged, ...(skipped > 0 && { skipped }) })
    .map(([label, number]) => `${count(number)} ${label}`)
    .join(', ');
  return outcome === 'dry_run' ? `Dry run, so nothing was written. It would give: ${counts}.` : `Imported: ${counts}.`;
}

/** The summary comes last, so that it is still on screen when the command ends. */
export function reportText(report: ImportReport): string {
  const { errors, columns, ignoredColumns, ignoredRows, repeated, linksSuspended } = report;
  const renamed = Object.entries(columns).filter(([name, heading]) => !looseKey(heading).startsWith(looseKey(name)));
  const notes = [
    renamed.length > 0 && `Read ${renamed.map(([name, heading]) => `"${heading}" as ${name}`).join(', ')}.`,
    ignoredColumns.length > 0 && `Ignored, and not stored: ${ignoredColumns.join(', ')}.`,
    ignoredRows.length > 0 &&
      `Left out as totals or repeated headings: row ${ignoredRows.slice(0, SHOWN_ROW_NUMBERS).join(', ')}${ignoredRows.length > SHOWN_ROW_NUMBERS ? ' and more' : ''}.`,
    repeated > 0 && `Rows that repeat an earlier one exactly: ${count(repeated)}.`,
    linksSuspended > 0 &&
      `Links suspended by a changed name or VIN: ${count(linksSuspended)}. List them with: contracts suspended`,
  ];
  const problems = [
    ...errors.slice(0, SHOWN_ERRORS).map(describeError),
    errors.length > SHOWN_ERRORS && 'Add --json to list the other errors.',
  ];
  return [notes, problems, [verdict(report)]]
    .map((lines) => lines.filter(Boolean).join('\n'))
    .filter(Boolean)
    .join('\n\n');
}
