import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { IconName } from '@/constants/icons';
import { space } from '@/constants/theme';

import { Button, type ButtonProps } from './Button';
import { Icon } from './Icon';
import { Column, Row } from './Layout';
import { Text } from './Text';

interface Props {
  title: string;
  icon?: IconName;
  action?: ButtonProps;
  children?: ReactNode;
}

export function Section({ title, icon, action, children }: Props) {
  return (
    <Column style={styles.section}>
      <Row>
        {icon && <Icon name={icon} tone="accent" size={18} />}
        <Text variant="heading" role="heading" aria-level={2} style={styles.title}>
          {title}
        </Text>
        {action && <Button compact variant="plain" style={styles.action} {...action} />}
      </Row>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  section: { marginTop: space.sm },
  title: { flex: 1 },
  action: { marginVertical: -10, marginRight: -space.sm, alignSelf: 'center', maxWidth: '55%' },
});
