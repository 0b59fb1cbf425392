import type { Manual } from '@warranty-garage/domain';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { space } from '@/constants/theme';
import { useCacheState, useFileCache } from '@/hooks/useFileCache';
import { useFormat } from '@/hooks/useFormat';
import { useOnline } from '@/hooks/useOnline';
import {
  imageCountOf,
  MAX_TOPIC_BYTES_PER_ASSET,
  usePageCache,
  useSavedPages,
  useTopicPages,
} from '@/hooks/usePageImages';
import { t } from '@/i18n';
import type { RemoteFile } from '@/services/file-cache/remote-file';

import { Button, type ButtonProps } from '@/components/ui/Button';
import { Column, Row } from '@/components/ui/Layout';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { Remark } from './Remark';
import { SavePagesSheet } from './SavePagesSheet';
import { showFailure } from './useOpenManual';

interface Props {
  manual: Manual;
  file: RemoteFile;
  /** Opens what is saved. */
  onRead: () => void;
}

const words = t.manuals.files;

function Status({ file, actions, children }: { file: RemoteFile; actions: ButtonProps[]; children: ReactNode }) {
  return (
    <Row wrap gap="xs">
      <Column style={styles.status}>{children}</Column>
      {actions.map((action) => (
        <Button
          key={action.label}
          compact
          variant="plain"
          style={styles.end}
          aria-label={words.about(action.label, file.title)}
          {...action}
        />
      ))}
    </Row>
  );
}

function SaveButton({ file, size, onPress }: { file: RemoteFile; size?: string; onPress: () => void }) {
  return (
    <Row between>
      <Button
        compact
        variant="plain"
        icon="download"
        style={styles.start}
        label={words.save}
        aria-label={words.about(words.save, file.title)}
        disabled={!useOnline()}
        onPress={onPress}
      />
      {size && <Text variant="caption">{size}</Text>}
    </Row>
  );
}

function Saving({
  file,
  value,
  figure,
  onCancel,
}: {
  file: RemoteFile;
  value: number;
  figure: string;
  onCancel: () => void;
}) {
  return (
    <Status file={file} actions={[{ label: t.common.cancel, onPress: onCancel }]}>
      <ProgressBar value={value} label={words.about(words.saving, file.title)} start={words.saving} end={figure} />
    </Status>
  );
}

function Failed({ file, onRetry }: { file: RemoteFile; onRetry: () => void }) {
  return (
    <Status file={file} actions={[{ label: t.common.retry, onPress: onRetry, disabled: !useOnline() }]}>
      <Remark icon="error" tone="bad">
        {words.failed}
      </Remark>
    </Status>
  );
}

function Saved({
  file,
  onRead,
  onRemove,
  children,
}: Omit<Props, 'manual'> & { onRemove?: () => void; children: string }) {
  const actions = [{ label: words.read, onPress: onRead }];
  if (onRemove) actions.push({ label: words.remove, onPress: onRemove });
  return (
    <Status file={file} actions={actions}>
      <Remark icon="kept" tone="good">
        {children}
      </Remark>
    </Status>
  );
}

/** For a manual that has no page images. */
function FileCopy({ file, onRead }: Props) {
  const fileCache = useFileCache();
  const state = useCacheState(file);
  const { fileSize } = useFormat();
  const size = fileSize(file.sizeBytes);
  // A failure shows in `state`.
  const save = () => void fileCache.save(file).catch(() => undefined);
  const remove = () => void fileCache.remove(file).catch(showFailure);

  switch (state.status) {
    case 'absent':
      return <SaveButton file={file} size={size} onPress={save} />;
    case 'downloading': {
      const figure = words.progress(fileSize(state.progress * file.sizeBytes), size);
      return <Saving file={file} value={state.progress} figure={figure} onCancel={remove} />;
    }
    case 'failed':
      return <Failed file={file} onRetry={save} />;
    case 'cached':
      return <Saved file={file} onRead={onRead} onRemove={remove}>{`${words.savedFile} · ${size}`}</Saved>;
  }
}

function PagesCopy(props: Props) {
  const { manual, file, onRead } = props;
  const pageCache = usePageCache();
  const fileCache = useFileCache();
  const { count, bytes, isSaving, hasFailed } = useSavedPages(file);
  // 0.1.0 saved a catalog manual as its PDF, which the pages replace. A glovebox keeps its own PDFs.
  const hasPdf = useCacheState(file).status === 'cached' && file.kind === 'manual';
  const [topics] = useTopicPages(file.assetId);
  const [isAsking, setAsking] = useState(false);
  const { fileSize } = useFormat();
  const total = imageCountOf(manual);
  const topicPages = topics?.pages.flatMap(({ manualId, page }) => (manualId === file.id ? page : [])) ?? [];

  async function save() {
    await pageCache.saveAll(file, total);
    if (hasPdf && pageCache.hasAll(file, total)) await fileCache.remove(file).catch(() => undefined);
  }
  const remove = () => void pageCache.remove(file, topicPages);

  if (isSaving)
    return <Saving file={file} value={count / total} figure={words.pageProgress(count, total)} onCancel={remove} />;
  if (count >= total) {
    const status = `${words.saved} · ${fileSize(bytes)}`;
    // All of a short manual may be its topics' pages, which stay.
    const isAllTopics = topicPages.length === total;
    return (
      <Saved file={file} onRead={onRead} onRemove={isAllTopics ? undefined : remove}>
        {status}
      </Saved>
    );
  }
  return (
    <Column gap="none">
      {hasPdf && <FileCopy {...props} />}
      {bytes > MAX_TOPIC_BYTES_PER_ASSET && (
        <Saved file={file} onRead={onRead} onRemove={remove}>
          {`${words.partlySaved(count, total)} · ${fileSize(bytes)}`}
        </Saved>
      )}
      {hasFailed ? (
        <Failed file={file} onRetry={() => void save()} />
      ) : (
        <SaveButton file={file} onPress={() => setAsking(true)} />
      )}
      {isAsking && <SavePagesSheet file={file} onSave={() => void save()} onClose={() => setAsking(false)} />}
    </Column>
  );
}

/** Saves a manual for use without a signal: its size, the progress, a retry, and removal. */
export const OfflineCopy = (props: Props) =>
  imageCountOf(props.manual) > 0 ? <PagesCopy {...props} /> : <FileCopy {...props} />;

/** A saved edition whose file the server has replaced. */
export function EarlierCopy({ file, onRead }: Omit<Props, 'manual'>) {
  const [fileCache, pageCache] = [useFileCache(), usePageCache()];
  const remove = () => void Promise.all([pageCache.remove(file, []), fileCache.remove(file)]).catch(showFailure);
  return (
    <Saved file={file} onRead={onRead} onRemove={remove}>
      {words.earlier}
    </Saved>
  );
}

const styles = StyleSheet.create({
  status: { flexGrow: 1, flexShrink: 1, flexBasis: 130, paddingVertical: space.xs },
  start: { paddingHorizontal: 0, flexShrink: 1 },
  end: { paddingHorizontal: space.xs, alignSelf: 'center' },
});
