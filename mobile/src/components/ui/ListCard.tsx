import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { IconName } from '@/constants/icons';
import { space, type Tone } from '@/constants/theme';

import { Card } from './Card';
import { Icon } from './Icon';
import { IconTile } from './IconTile';
import { Column, Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  title: string;
  subtitle?: string;
  icon?: IconName;
  tone?: Tone;
  /** Stands in for the icon. */
  leading?: ReactNode;
  /** A chip or a figure. It drops under the title when there is no room. Never a button, if the row is one. */
  trailing?: ReactNode;
  onPress?: () => void;
  'aria-label'?: string;
  testID?: string;
}

function Summary({ title, subtitle, icon, tone, leading, trailing, onPress }: Props) {
  return (
    <Row gap="gap">
      {leading ?? (icon && <IconTile name={icon} tone={tone} />)}
      <Row grow wrap gap="xs" between>
        <Column gap="none" style={styles.words}>
          <Text variant="strong" numberOfLines={3}>
            {title}
          </Text>
          {subtitle ? <Text variant="caption">{subtitle}</Text> : null}
        </Column>
        {trailing}
      </Row>
      {onPress && !trailing && <Icon name="forward" tone="muted" size={18} />}
    </Row>
  );
}

/** An icon, a title over a muted line, and a chip at the end. Children go underneath. */
export function ListCard({ children, ...props }: Props & { children?: ReactNode }) {
  return (
    <Card onPress={props.onPress} aria-label={props['aria-label']} testID={props.testID}>
      <Summary {...props} />
      {children}
    </Card>
  );
}

/** The same without a card of its own, for a `RowsCard` or a sheet. */
export function ListRow(props: Props) {
  const Frame = props.onPress ? Touchable : View;
  return (
    <Frame onPress={props.onPress} aria-label={props['aria-label']} testID={props.testID} style={styles.row}>
      <Summary {...props} />
    </Frame>
  );
}

const styles = StyleSheet.create({
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 130 },
  row: { paddingVertical: 10, justifyContent: 'center', minHeight: space.xxl },
});
