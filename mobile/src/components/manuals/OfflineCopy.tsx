import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { space } from '@/constants/theme';
import { useFormat } from '@/hooks/useFormat';
import { useFileCache, useCacheState } from '@/hooks/useFileCache';
import { useOnline } from '@/hooks/useOnline';
import { t } from '@/i18n';
import type { RemoteFile } from '@/services/file-cache/remote-file';

import { Button } from '@/components/ui/Button';
import { Column, Row } from '@/components/ui/Layout';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { Remark } from './Remark';
import { showFailure } from './useOpenManual';

const words = t.manuals.files;

/** Saves a file for use without a signal: its size, the download's progress, a retry, and removal. */
export function OfflineCopy({ file }: { file: RemoteFile }) {
  const fileCache = useFileCache();
  const state = useCacheState(file);
  const online = useOnline();
  const { fileSize } = useFormat();
  const size = fileSize(file.sizeBytes);

  // A failure shows in `state`.
  const save = { onPress: () => fileCache.save(file).catch(() => undefined), disabled: !online };
  const remove = { onPress: () => fileCache.remove(file).catch(showFailure) };
  const named = (label: string) => ({ label, 'aria-label': words.about(label, file.title) });
  const line = (status: ReactNode, label: string, action: typeof remove) => (
    <Row>
      <Column grow>{status}</Column>
      <Button compact variant="plain" style={styles.end} {...named(label)} {...action} />
    </Row>
  );

  switch (state.status) {
    case 'absent':
      return (
        <Row between>
          <Button compact variant="plain" icon="download" style={styles.start} {...named(words.save)} {...save} />
          <Text variant="caption">{size}</Text>
        </Row>
      );
    case 'downloading': {
      const figures = { start: words.saving, end: words.progress(fileSize(state.progress * file.sizeBytes), size) };
      const label = words.about(words.saving, file.title);
      return line(<ProgressBar value={state.progress} label={label} {...figures} />, t.common.cancel, remove);
    }
    case 'failed':
      return line(
        <Remark icon="error" tone="bad">
          {words.failed}
        </Remark>,
        t.common.retry,
        save,
      );
    case 'cached':
      return line(<Remark icon="kept" tone="good">{`${words.saved} · ${size}`}</Remark>, words.remove, remove);
  }
}

const styles = StyleSheet.create({
  start: { paddingHorizontal: 0, flexShrink: 1 },
  end: { paddingHorizontal: space.xs, alignSelf: 'center' },
});
