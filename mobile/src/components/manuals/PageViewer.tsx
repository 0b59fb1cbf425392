import type { ManualText } from '@warranty-garage/domain';
import type { Piece } from '@warranty-garage/domain/manuals/search/marks';
import { sectionAt } from '@warranty-garage/domain/manuals/sections';
import { useState } from 'react';

import { space } from '@/constants/theme';
import { useCacheState } from '@/hooks/useFileCache';
import { useManualPlaces } from '@/hooks/useManualPlaces';
import { useOnline } from '@/hooks/useOnline';
import { useOpenFile } from '@/hooks/useOpenFile';
import { themedStyles } from '@/hooks/useTheme';
import { t } from '@/i18n';
import type { RemoteFile } from '@/services/file-cache/remote-file';

import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { BookmarkButton } from './BookmarkButton';
import { ContentsSheet } from './ContentsSheet';
import { PageText } from './PageText';
import { Remark } from './Remark';
import { showFailure } from './useOpenManual';

interface Props {
  file: RemoteFile;
  text: ManualText;
  page: number;
  pieces: Piece[];
  onTurn: (page: number) => void;
}

const words = t.manuals.page;

function Original({ file, page }: Pick<Props, 'file' | 'page'>) {
  const online = useOnline();
  const isCached = useCacheState(file).status === 'cached';
  const openFile = useOpenFile();
  if (!online && !isCached) return <Remark icon="photo">{words.textOnly}</Remark>;
  const label = online ? words.original : words.savedOriginal;
  return (
    <Button
      variant="secondary"
      icon="photo"
      label={label}
      onPress={() => openFile(file, { page }).catch(showFailure)}
    />
  );
}

/** One page of a manual as text, with the way to the pages around it. */
export function PageReader({ file, text, page, pieces, onTurn }: Props) {
  const styles = useStyles();
  const places = useManualPlaces(file.assetId);
  const [showsContents, setShowsContents] = useState(false);
  const placeAt = (number: number) => ({
    manualId: file.id,
    version: file.version,
    page: number,
    section: sectionAt(text, number),
  });
  const count = text.pages.length;

  function turnTo(number: number) {
    setShowsContents(false);
    places.visit(placeAt(number), placeAt(page));
    onTurn(number);
  }

  return (
    <>
      <Row style={styles.above}>
        <Text variant="caption" numberOfLines={1} style={styles.grow}>
          {file.title}
        </Text>
        <BookmarkButton place={placeAt(page)} places={places} />
      </Row>
      <PageText key={page} pieces={pieces}>
        <Original file={file} page={page} />
      </PageText>
      <Row style={styles.below}>
        <IconButton icon="back" label={words.previous} disabled={page === 1} onPress={() => turnTo(page - 1)} />
        <Button
          compact
          variant="plain"
          icon="contents"
          label={words.of(page, count)}
          accessibilityHint={words.contents}
          onPress={() => setShowsContents(true)}
          style={styles.grow}
        />
        <IconButton icon="forward" label={words.next} disabled={page === count} onPress={() => turnTo(page + 1)} />
      </Row>
      {showsContents && (
        <ContentsSheet text={text} current={page} onChoose={turnTo} onClose={() => setShowsContents(false)} />
      )}
    </>
  );
}

const useStyles = themedStyles(({ hairline }) => ({
  above: { paddingLeft: space.md, paddingRight: space.sm, borderBottomWidth: 1, borderColor: hairline },
  below: { paddingHorizontal: space.md, paddingVertical: space.xs, borderTopWidth: 1, borderColor: hairline },
  grow: { flex: 1 },
}));
