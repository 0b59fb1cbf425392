import type { IconName } from '@/constants/icons';

import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';

/** One thing that a change or a deletion removes. */
export function LossRow({ icon, text }: { icon: IconName; text: string }) {
  return (
    <Row gap="gap">
      <Icon name={icon} tone="bad" />
      <Column grow>
        <Text>{text}</Text>
      </Column>
    </Row>
  );
}
