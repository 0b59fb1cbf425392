import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { IconName } from '@/constants/icons';
import { radius, space, type Tone } from '@/constants/theme';
import { useColors } from '@/hooks/useTheme';

import { Announcement } from './Announcement';
import { Button, type ButtonProps } from './Button';
import { Icon } from './Icon';
import { Column, Row } from './Layout';
import { Text } from './Text';

const ICONS: Record<Tone, IconName> = {
  neutral: 'info',
  accent: 'info',
  good: 'good',
  warning: 'warning',
  bad: 'error',
};

const LIVE_ROLES: Partial<Record<Tone, 'alert' | 'status'>> = { bad: 'alert', warning: 'status' };

interface Props {
  tone?: Tone;
  icon?: IconName;
  title?: string;
  message?: string;
  action?: ButtonProps;
  children?: ReactNode;
}

/** A tinted message in the flow of a screen. A warning or an error is read aloud when it appears. */
export function Notice({ tone = 'accent', icon = ICONS[tone], title, message, action, children }: Props) {
  const backgroundColor = useColors()[tone].tint;
  const role = LIVE_ROLES[tone];
  return (
    <Row role={role} align="flex-start" style={[styles.notice, { backgroundColor }]}>
      {role && <Announcement message={[title, message].filter(Boolean).join('\n')} />}
      <Icon name={icon} tone={tone} filled />
      <Column grow>
        <Column gap="none">
          {title ? (
            <Text variant="label" tone={tone}>
              {title}
            </Text>
          ) : null}
          {message ? (
            <Text variant="label" style={styles.message}>
              {message}
            </Text>
          ) : null}
        </Column>
        {children}
        {action && <Button compact {...action} />}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { padding: space.gap, borderRadius: radius.control },
  message: { fontWeight: '400' },
});
