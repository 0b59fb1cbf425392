import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useState } from 'react';

import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { useDeployment } from '@/hooks/useMe';
import { t } from '@/i18n';
import { view } from '@/services/device/viewer';

const words = t.account.welcome;

function Administrator() {
  const { administratorName, privacyUrl } = useDeployment() ?? {};
  if (!administratorName && !privacyUrl) return null;
  return (
    <Column gap="none">
      {administratorName && (
        <Text tone="muted" center>
          {words.providedBy(administratorName)}
        </Text>
      )}
      {privacyUrl && (
        <Button role="link" variant="plain" label={words.privacy} onPress={() => view({ url: privacyUrl })} />
      )}
    </Column>
  );
}

/** The administrator's name and privacy link. It has its own query client, since no account is signed in. */
export function ProvidedBy() {
  const [client] = useState(() => new QueryClient({ defaultOptions: { queries: { gcTime: 0, retry: false } } }));
  return (
    <QueryClientProvider client={client}>
      <Administrator />
    </QueryClientProvider>
  );
}
