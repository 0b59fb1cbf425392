import { useEffect, useState } from 'react';

import { space } from '@/constants/theme';
import { themedStyles } from '@/hooks/useTheme';
import { t } from '@/i18n';
import { watchForNewVersion } from '@/services/device/app-version';

import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';

export function NewVersionBar() {
  const styles = useStyles();
  const [ready, setReady] = useState<{ switchOver: () => void }>();
  useEffect(() => watchForNewVersion((switchOver) => setReady({ switchOver })), []);
  if (!ready) return null;
  return (
    <Row role="status" between wrap style={styles.bar}>
      <Text variant="label">{t.common.newVersion.ready}</Text>
      <Button compact variant="plain" label={t.common.newVersion.reload} onPress={ready.switchOver} />
    </Row>
  );
}

const useStyles = themedStyles((colors) => ({ bar: { paddingLeft: space.md, backgroundColor: colors.card } }));
