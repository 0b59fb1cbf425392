import { useState } from 'react';

import { GARAGE_ORDERS, type GarageOrder, type GarageView } from '@/hooks/useGarageView';
import { t } from '@/i18n';

import { FilterPills } from '@/components/ui/FilterPills';
import { SearchBox } from '@/components/ui/SearchBox';
import { Section } from '@/components/ui/Section';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Sheet } from '@/components/ui/Sheet';

const { sort, filter } = t.garage;

const ORDER_CHOICES = GARAGE_ORDERS.map((value) => ({ value, label: sort.orders[value] }));

/** The list's heading, with only the controls that this garage has a use for. */
export function GarageControls({ view, total }: { view: GarageView; total: number }) {
  const [sorting, setSorting] = useState(false);
  const sortButton = { label: sort.by(sort.orders[view.order]), onPress: () => setSorting(true) };
  const typeChoices = view.types.map((type) => ({ value: type, label: t.garage.types[type], icon: type }));

  function sortBy(order: GarageOrder) {
    view.setOrder(order);
    setSorting(false);
  }

  return (
    <Section title={t.garage.count(view.shown.length)} action={total > 1 ? sortButton : undefined}>
      {view.searchable && <SearchBox {...t.garage.search} value={view.query} onChangeText={view.setQuery} />}
      {typeChoices.length > 1 && (
        <FilterPills
          label={filter.label}
          options={[{ value: null, label: filter.all }, ...typeChoices]}
          value={view.type}
          onChange={view.setType}
        />
      )}
      <Sheet visible={sorting} title={sort.label} onClose={() => setSorting(false)}>
        <SegmentedControl label={sort.label} options={ORDER_CHOICES} value={view.order} onChange={sortBy} />
      </Sheet>
    </Section>
  );
}
