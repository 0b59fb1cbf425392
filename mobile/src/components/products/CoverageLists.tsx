import type { Product } from '@warranty-garage/domain';
import { useState } from 'react';

import { t } from '@/i18n';

import { Card, RowsCard } from '@/components/ui/Card';
import { Disclosure } from '@/components/ui/Disclosure';
import { Column } from '@/components/ui/Layout';
import { Notice } from '@/components/ui/Notice';
import { Section } from '@/components/ui/Section';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Text } from '@/components/ui/Text';
import { TermList } from './TermList';

const words = t.products.lists;
const SIDES = (['covered', 'excluded'] as const).map((value) => ({ value, label: words[value] }));

function Covered({ product: { scope, covered, systems } }: { product: Product }) {
  const detailed = systems.filter(({ parts }) => parts.length > 0);
  const whole = systems.filter(({ parts }) => parts.length === 0).map(({ name }) => name);
  const terms = [...(scope === 'all_but_excluded' ? [words.allBut] : []), ...whole, ...covered];
  return (
    <>
      {terms.length > 0 && (
        <Card>
          <TermList terms={terms} />
        </Card>
      )}
      {detailed.length > 0 && (
        <RowsCard>
          {detailed.map(({ name, parts }, at) => (
            <Disclosure key={at} title={name} note={words.parts(parts.length)}>
              <TermList terms={parts} />
            </Disclosure>
          ))}
        </RowsCard>
      )}
      {terms.length + detailed.length === 0 && <Text tone="muted">{words.noParts}</Text>}
    </>
  );
}

function Excluded({ product: { excluded } }: { product: Product }) {
  if (excluded.length === 0) return <Text tone="muted">{words.noExclusions}</Text>;
  return (
    <Card>
      <TermList excluded terms={excluded} />
    </Card>
  );
}

export function CoverageLists({ product, ended }: { product: Product | null; ended: boolean }) {
  const [side, setSide] = useState<'covered' | 'excluded'>('covered');
  const List = side === 'covered' ? Covered : Excluded;
  return (
    <Section title={ended ? words.endedTitle : words.title} icon="coverage">
      {product ? (
        <>
          {product.summary ? <Text tone="muted">{product.summary}</Text> : null}
          <SegmentedControl label={words.title} options={SIDES} value={side} onChange={setSide} />
          <List product={product} />
        </>
      ) : (
        <Notice tone="neutral" message={words.noTerms} />
      )}
    </Section>
  );
}

function AddOn({ name, summary, scope, covered, systems, benefits, excluded }: Product) {
  const listed = systems.map((system) =>
    system.parts.length > 0 ? `${system.name}: ${system.parts.join(', ')}` : system.name,
  );
  return (
    <Disclosure title={name}>
      <Column>
        {summary ? <Text tone="muted">{summary}</Text> : null}
        <TermList
          terms={[
            ...(scope === 'all_but_excluded' ? [words.allBut] : []),
            ...covered,
            ...listed,
            ...benefits.flatMap((benefit) => (benefit.limitsAll ? [] : benefit.name)),
          ]}
        />
        {excluded.length > 0 && <Text variant="label">{words.excluded}</Text>}
        <TermList excluded terms={excluded} />
      </Column>
    </Disclosure>
  );
}

export function AddOns({ addOns }: { addOns: Product[] }) {
  if (addOns.length === 0) return null;
  return (
    <Section title={t.contracts.addOns} icon="product">
      <RowsCard>
        {addOns.map((addOn) => (
          <AddOn key={addOn.id} {...addOn} />
        ))}
      </RowsCard>
    </Section>
  );
}
