import { router } from 'expo-router';

import { t } from '@/i18n';

import { Column } from '@/components/ui/Layout';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { CoveredEntry } from './CoveredEntry';

const SECTIONS = ['warranty', 'contracts', 'claims'] as const;

/** The top of each of the Coverage tab's three pages. */
export function CoverageSections({ current }: { current: (typeof SECTIONS)[number] }) {
  return (
    <Column gap="gap">
      <SegmentedControl
        label={t.contracts.sections.label}
        options={SECTIONS.map((value) => ({ value, label: t.contracts.sections[value] }))}
        value={current}
        onChange={(section) => section !== current && router.dismissTo(`/${section}`)}
      />
      <CoveredEntry />
    </Column>
  );
}
