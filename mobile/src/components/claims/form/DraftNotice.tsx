import { useState } from 'react';

import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { t } from '@/i18n';

const words = t.claims.form;

export function DraftNotice({ onStartOver }: { onStartOver: () => Promise<void> }) {
  const [asking, setAsking] = useState(false);
  return (
    <Row>
      <Column grow>
        <Text variant="label" tone="muted">
          {words.draftKept}
        </Text>
      </Column>
      <Button compact variant="plain" label={words.startOver} onPress={() => setAsking(true)} />
      <ConfirmSheet
        destructive
        visible={asking}
        {...words.confirmStartOver}
        confirmLabel={words.startOver}
        onConfirm={onStartOver}
        onClose={() => setAsking(false)}
      />
    </Row>
  );
}
