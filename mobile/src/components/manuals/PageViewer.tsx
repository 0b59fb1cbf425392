import type { ManualText } from '@warranty-garage/domain';
import type { Piece } from '@warranty-garage/domain/manuals/piece';
import { type ReactNode, useEffect, useState } from 'react';

import { space } from '@/constants/theme';
import { useCacheState } from '@/hooks/useFileCache';
import { useOnline } from '@/hooks/useOnline';
import { useOpenFile } from '@/hooks/useOpenFile';
import { usePageImage } from '@/hooks/usePageImages';
import { themedStyles } from '@/hooks/useTheme';
import { t } from '@/i18n';
import { errorMessage, isApiError } from '@/services/api/errors';
import type { RemoteFile } from '@/services/file-cache/remote-file';

import { Announcement } from '@/components/ui/Announcement';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Column, Row } from '@/components/ui/Layout';
import { LoadingState } from '@/components/ui/States';
import { ContentsSheet } from './ContentsSheet';
import { PagePicture } from './PagePicture';
import { PageText } from './PageText';
import { Remark } from './Remark';
import { showFailure } from './useOpenManual';

interface Props {
  file: RemoteFile;
  page: number;
  pageCount: number;
  outline: ManualText['outline'];
  /** The page's text. A scan has none. */
  pieces: Piece[] | undefined;
  asText: boolean;
  onTurn: (page: number) => void;
  onAsText: (asText: boolean) => void;
}

/** The text stands in for a picture that takes longer than this. */
const PATIENCE_MS = 700;
const NO_PIECES: Piece[] = [];
const words = t.manuals.page;

function Delayed({ children }: { children: ReactNode }) {
  const [isDue, setDue] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setDue(true), PATIENCE_MS);
    return () => clearTimeout(timer);
  }, []);
  return isDue ? children : <LoadingState label={words.loading} />;
}

function WhyNoPicture({ error, onRetry }: { error: Error | null; onRetry: () => unknown }) {
  const styles = useStyles();
  const isOffline = !useOnline() || isApiError(error, 'offline');
  const canRetry = error && (!isApiError(error) || error.isTemporary);
  return (
    <Row between role="status" style={styles.reason}>
      <Remark icon={isOffline ? 'offline' : error ? 'warning' : 'download'}>
        {isOffline ? words.notSaved : error ? errorMessage(error) : words.loading}
      </Remark>
      {canRetry && <Button compact variant="plain" label={t.common.retry} onPress={onRetry} />}
    </Row>
  );
}

/** One page of a PDF, as printed or as text, with the way to the pages around it. */
export function PageViewer({ file, page, pageCount, outline, pieces, asText, onTurn, onAsText }: Props) {
  const styles = useStyles();
  const online = useOnline();
  const hasPdf = useCacheState(file).status === 'cached';
  const openFile = useOpenFile();
  const [showsContents, setShowsContents] = useState(false);
  const [openedAt] = useState(page);
  const image = usePageImage(file, page, pageCount, !asText);

  function turnTo(number: number) {
    setShowsContents(false);
    if (number >= 1 && number <= pageCount) onTurn(number);
  }

  const tools = (zoomButton?: ReactNode) => (
    <Row wrap gap="xs" style={styles.tools}>
      {asText && <Button compact variant="plain" icon="photo" label={words.asPage} onPress={() => onAsText(false)} />}
      {!!zoomButton && pieces && (
        <Button
          compact
          variant="plain"
          icon="plainText"
          label={words.asText}
          aria-label={words.asTextLabel(page)}
          style={styles.tool}
          onPress={() => onAsText(true)}
        />
      )}
      {zoomButton}
      {(online || hasPdf) && (
        <Button
          compact
          variant="plain"
          icon="external"
          label={words.pdf}
          aria-label={words.pdfLabel}
          style={styles.tool}
          onPress={() => openFile(file, page).catch(showFailure)}
        />
      )}
    </Row>
  );
  const text = pieces && <PageText key={page} pieces={pieces} />;
  const standIn = (
    <>
      <WhyNoPicture error={image.isFetching ? null : image.error} onRetry={image.refetch} />
      {text}
    </>
  );

  return (
    <>
      {image.data && !asText ? (
        <PagePicture
          key={page}
          image={image.data}
          label={words.picture(page)}
          pieces={pieces ?? NO_PIECES}
          isHit={page === openedAt}
          tools={tools}
          onSwipe={(step) => turnTo(page + step)}
        />
      ) : (
        <>
          <Column grow gap="none">
            {asText ? text : image.isFetched ? standIn : <Delayed key={page}>{standIn}</Delayed>}
          </Column>
          {tools()}
        </>
      )}
      <Row style={styles.turning}>
        <IconButton icon="back" label={words.previous} disabled={page === 1} onPress={() => turnTo(page - 1)} />
        <Button
          compact
          variant="plain"
          icon="contents"
          label={words.of(page, pageCount)}
          accessibilityHint={words.contents}
          onPress={() => setShowsContents(true)}
          style={styles.grow}
        />
        <IconButton icon="forward" label={words.next} disabled={page === pageCount} onPress={() => turnTo(page + 1)} />
      </Row>
      <Announcement message={words.number(page)} />
      {showsContents && (
        <ContentsSheet
          outline={outline}
          pageCount={pageCount}
          current={page}
          onChoose={turnTo}
          onClose={() => setShowsContents(false)}
        />
      )}
    </>
  );
}

const useStyles = themedStyles(({ card, hairline }) => ({
  reason: { minHeight: 44, paddingLeft: space.md, paddingRight: space.xs, backgroundColor: card },
  tools: { justifyContent: 'space-evenly', paddingTop: space.xs, borderTopWidth: 1, borderColor: hairline },
  tool: { paddingHorizontal: space.sm },
  turning: { paddingHorizontal: space.md, paddingVertical: space.xs },
  grow: { flex: 1 },
}));
