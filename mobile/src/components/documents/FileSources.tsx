import { MAX_DOCUMENT_MB } from '@warranty-garage/domain';
import { useState } from 'react';
import { ActivityIndicator, Linking } from 'react-native';

import type { ButtonProps } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { IconName } from '@/constants/icons';
import { radius, space } from '@/constants/theme';
import { useFormat } from '@/hooks/useFormat';
import { themedStyles, useColors } from '@/hooks/useTheme';
import { t } from '@/i18n';
import type { Format } from '@/lib/format';
import { type FileSource, type PickedFile, pickFiles, type RefusedFile } from '@/services/device/pickers';

export interface FileSourcesProps {
  photosOnly?: boolean;
  /** The most files to take at once. */
  limit?: number;
  /** `isClean` is false when other files were refused, and their reasons are on show. */
  onPicked: (files: PickedFile[], isClean: boolean) => void;
  /** Another way to go, offered when a file is too large. */
  whenTooLarge?: { message: string; action: ButtonProps };
}

const SOURCE_ICONS: Record<FileSource, IconName> = { camera: 'camera', photos: 'photos', files: 'document' };
const words = t.documents.sources;
const SETTINGS: ButtonProps = { label: words.openSettings, icon: 'settings', onPress: () => Linking.openSettings() };

interface Trouble {
  title: string;
  message?: string;
  action?: ButtonProps;
}

function reasonFor({ reason, name, sizeBytes }: RefusedFile, photosOnly: boolean, format: Format): string {
  const shown = name || words.unnamed;
  if (reason === 'too_large') return words.tooLarge(shown, format.fileSize(sizeBytes), MAX_DOCUMENT_MB);
  return photosOnly ? words.notPhoto(shown) : words.wrongType(shown);
}

/** Camera, photos and files, with the reason for any refusal or denied permission beneath them. */
export function FileSources({ photosOnly = false, limit = 1, onPicked, whenTooLarge }: FileSourcesProps) {
  const styles = useStyles();
  const format = useFormat();
  const spinnerColor = useColors().accent.text;
  const [busyWith, setBusyWith] = useState<FileSource | null>(null);
  const [trouble, setTrouble] = useState<Trouble | null>(null);

  async function pick(source: FileSource): Promise<Trouble | null> {
    const result = await pickFiles(source, { photosOnly, limit });
    if (result === 'denied')
      return { title: words.denied[source === 'camera' ? 'camera' : 'photos'], action: SETTINGS };
    const { files, refused } = result;
    if (files.length > 0) onPicked(files, refused.length === 0);
    if (refused.length === 0) return null;
    const title = refused.map((file) => reasonFor(file, photosOnly, format)).join('\n');
    return { title, ...(refused.some(({ reason }) => reason === 'too_large') && whenTooLarge) };
  }

  async function choose(source: FileSource) {
    setTrouble(null);
    setBusyWith(source);
    setTrouble(await pick(source).catch(() => ({ title: words.failed })));
    setBusyWith(null);
  }

  return (
    <Column>
      <Row wrap align="stretch">
        {(['camera', 'photos', 'files'] as const).map((source) => (
          <Touchable
            key={source}
            aria-busy={busyWith === source}
            onPress={() => void choose(source)}
            style={styles.source}
          >
            {busyWith === source ? (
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
      {trouble && <Notice tone="bad" {...trouble} />}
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
