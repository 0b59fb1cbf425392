import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Layout';
import { ListCard } from '@/components/ui/ListCard';
import { Text } from '@/components/ui/Text';
import { useDeployment } from '@/hooks/useMe';
import { t } from '@/i18n';

import { CarOutline } from './CarOutline';

const words = t.readings.connect;

export function ConnectInvite({ onConnect }: { onConnect: () => void }) {
  if (useDeployment()?.canConnectVehicles === false) {
    return <ListCard icon="connect" tone="neutral" title={words.notSetUp.title} subtitle={words.notSetUp.body} />;
  }
  return (
    <Card>
      <Row gap="md">
        <CarOutline height={84} toneOf={() => 'accent'} />
        <Column grow gap="xs">
          <Text variant="heading">{words.invite}</Text>
          <Text variant="caption">{words.inviteBody}</Text>
        </Column>
      </Row>
      <Button icon="connect" label={words.action} onPress={onConnect} />
    </Card>
  );
}
