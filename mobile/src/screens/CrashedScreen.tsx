import { onlineManager } from '@tanstack/react-query';
import { type ErrorBoundaryProps, SplashScreen } from 'expo-router';
import { useEffect } from 'react';
import { ScrollView } from 'react-native';

import { EmptyState } from '@/components/ui/States';
import { themedStyles } from '@/hooks/useTheme';
import { t } from '@/i18n';
import { reportCrash } from '@/services/crashes/reports';
import { currentAccount } from '@/services/session/session';

export function CrashedScreen({ error, retry }: ErrorBoundaryProps) {
  const styles = useStyles();
  useEffect(() => {
    reportCrash(error);
    void SplashScreen.hideAsync();
  }, [error]);

  async function resetAndRetry() {
    const account = currentAccount();
    // If a cached reply caused the crash, the screen would crash again before it could refetch.
    if (account && onlineManager.isOnline()) {
      account.queryClient.clear();
      await account.queryCache.forget().catch(() => undefined);
    }
    return retry();
  }

  const { title, body } = t.common.crashed;
  return (
    <ScrollView contentContainerStyle={styles.page}>
      <EmptyState
        icon="repair"
        tone="warning"
        title={title}
        message={body}
        action={{ label: t.common.retry, onPress: resetAndRetry }}
      />
    </ScrollView>
  );
}

const useStyles = themedStyles((colors) => ({
  page: { flexGrow: 1, justifyContent: 'center', backgroundColor: colors.page },
}));
