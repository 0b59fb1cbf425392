import type { Asset } from '@warranty-garage/domain';
import { useState } from 'react';

import { ListCard } from '@/components/ui/ListCard';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/hooks/useFormat';
import { t } from '@/i18n';
import { inServiceWarningText } from '@/lib/asset-warnings';

import { InServiceDateForm } from './InServiceDateForm';

const words = t.warranty.inService;

/** The date that every status is counted from, with a way to change it. */
export function InServiceCard({ asset }: { asset: Asset }) {
  const format = useFormat();
  const [editing, setEditing] = useState(false);
  if (asset.inServiceDate === null) return null;

  const warning = inServiceWarningText(asset);
  const close = () => setEditing(false);
  return (
    <>
      <ListCard
        icon={warning ? 'warning' : 'date'}
        tone={warning ? 'warning' : 'accent'}
        title={format.day(asset.inServiceDate)}
        subtitle={words.label}
        trailing={
          <Text variant="label" tone="accent">
            {words.change}
          </Text>
        }
        onPress={() => setEditing(true)}
      >
        {warning && (
          <Text variant="caption" tone="warning">
            {warning}
          </Text>
        )}
      </ListCard>
      <Sheet visible={editing} title={words.title} onClose={close}>
        <Text tone="muted">{t.garage.form.inServiceHint}</Text>
        <InServiceDateForm asset={asset} suggested={asset.inServiceDate} onSaved={close} />
      </Sheet>
    </>
  );
}
