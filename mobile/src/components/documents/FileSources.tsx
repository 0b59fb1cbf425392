import { ActivityIndicator } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { IconName } from '@/constants/icons';
import { radius, space } from '@/constants/theme';
import type { FilePicker } from '@/hooks/useFilePicker';
import { themedStyles, useColors } from '@/hooks/useTheme';
import { t } from '@/i18n';
import type { FileSource } from '@/services/device/pickers';

import { PickProblemNotice } from './PickProblemNotice';

const SOURCE_ICONS: Record<FileSource, IconName> = { camera: 'camera', photos: 'photos', files: 'document' };
const words = t.documents.sources;

/** Camera, photos and files, with the reason for any refusal or denied permission beneath them. */
export function FileSources({ picker, onUseLink }: { picker: FilePicker; onUseLink?: () => void }) {
  const styles = useStyles();
  const spinnerColor = useColors().accent.text;
  const { choosingFrom, preparing, problem, pick } = picker;

  return (
    <Column>
      <Row wrap align="stretch">
        {(['camera', 'photos', 'files'] as const).map((source) => (
          <Touchable
            key={source}
            aria-busy={choosingFrom === source}
            disabled={!!preparing}
            onPress={() => pick(source)}
            style={styles.source}
          >
            {choosingFrom === source ? (
              <ActivityIndicator aria-hidden color={spinnerColor} style={styles.spinner} />
            ) : (
              <Icon name={SOURCE_ICONS[source]} tone="accent" size={ICON_SIZE} />
            )}
            <Text variant="label" tone="accent" center>
              {words[source]}
            </Text>
          </Touchable>
        ))}
      </Row>
      {!!preparing && <Text variant="caption">{words.preparing}</Text>}
      <PickProblemNotice problem={problem} onUseLink={onUseLink} />
    </Column>
  );
}

const ICON_SIZE = 28;

const useStyles = themedStyles((colors) => ({
  source: {
    flexGrow: 1,
    minWidth: 88,
    alignItems: 'center',
    gap: space.xs,
    paddingVertical: space.md,
    paddingHorizontal: space.sm,
    borderRadius: radius.card,
    backgroundColor: colors.accent.tint,
  },
  spinner: { height: ICON_SIZE },
}));
