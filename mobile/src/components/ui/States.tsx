import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import type { IconName } from '@/constants/icons';
import { space, type Tone } from '@/constants/theme';
import { useColors } from '@/hooks/useTheme';
import { t } from '@/i18n';
import { errorMessage } from '@/services/api/errors';
import { checkConnection } from '@/services/connection';

import { Button, type ButtonProps } from './Button';
import { IconTile } from './IconTile';
import { Column } from './Layout';
import { Text } from './Text';

interface EmptyProps {
  icon: IconName;
  title: string;
  message?: string;
  tone?: Tone;
  action?: ButtonProps;
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, tone, action, children }: EmptyProps) {
  return (
    <Column gap="md" align="center" style={styles.state}>
      <IconTile name={icon} tone={tone} size={72} />
      <Column gap="xs" style={styles.narrow}>
        <Text variant="heading" role="heading" aria-level={2} center>
          {title}
        </Text>
        {message ? (
          <Text tone="muted" center>
            {message}
          </Text>
        ) : null}
      </Column>
      <Column style={styles.narrow}>
        {action && <Button {...action} />}
        {children}
      </Column>
    </Column>
  );
}

export function LoadingState({ label = t.common.loading }: { label?: string }) {
  return <ActivityIndicator aria-label={label} size="large" color={useColors().accent.fill} style={styles.state} />;
}

export function ErrorState({ error, onRetry }: { error: unknown; onRetry: () => unknown }) {
  const action = { label: t.common.retry, variant: 'secondary', onPress: onRetry } as const;
  return (
    <EmptyState icon="error" tone="bad" title={t.common.loadFailed} message={errorMessage(error)} action={action} />
  );
}

interface QueryProps<Data> {
  query: Pick<UseQueryResult<Data>, 'data' | 'error' | 'fetchStatus'> & { refetch: () => unknown };
  children: (data: Data) => ReactNode;
}

/** Shows a query's data whenever it has any, however old; otherwise why it has none. */
export function QueryState<Data>({ query, children }: QueryProps<Data>) {
  if (query.data !== undefined) return children(query.data);
  if (query.fetchStatus === 'paused') {
    const action = { label: t.common.retry, variant: 'secondary', onPress: checkConnection } as const;
    return (
      <EmptyState
        icon="offline"
        tone="neutral"
        title={t.common.offlineTitle}
        message={t.common.offlineBody}
        action={action}
      />
    );
  }
  if (query.error && query.fetchStatus === 'idle') return <ErrorState error={query.error} onRetry={query.refetch} />;
  return <LoadingState />;
}

const styles = StyleSheet.create({
  state: { paddingVertical: space.xxl, paddingHorizontal: space.md },
  narrow: { width: '100%', maxWidth: 320 },
});
