import type { Manual, ManualPlace } from '@warranty-garage/domain';
import { router } from 'expo-router';

import { space } from '@/constants/theme';
import { useManualPlaces } from '@/hooks/useManualPlaces';
import { useOpenFile } from '@/hooks/useOpenFile';
import { imageCountOf } from '@/hooks/usePageImages';
import { t } from '@/i18n';
import { manualFile } from '@/services/file-cache/remote-file';

import { RowsCard } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Layout';
import { ListRow } from '@/components/ui/ListCard';
import { Section } from '@/components/ui/Section';
import { BookmarkButton } from './BookmarkButton';
import { manualTitle } from './manual-title';
import { showPage } from './show-page';
import { showFailure } from './useOpenManual';

interface Props {
  assetId: string;
  manuals: Manual[];
  /** Saved editions that the server has replaced. */
  earlier: Manual[];
}

const words = t.manuals.page;

/** Where the owner left off in each manual, then their bookmarks. */
export function SavedPlaces({ assetId, manuals, earlier }: Props) {
  const places = useManualPlaces();
  const openFile = useOpenFile();

  function open(manual: Manual, { version, page, section }: ManualPlace) {
    const edition = [manual, ...earlier].find(({ file }) => file?.storageId === version);
    const file = manualFile(assetId, edition ?? manual);
    if (!edition && section) router.setParams({ q: section });
    else if (file && imageCountOf(edition ?? manual) > 0) showPage(file, page);
    else if (file) openFile(file, page).catch(showFailure);
  }

  function section(title: string, state: ManualPlace['state']) {
    const rows = places.all.flatMap((place) => {
      const manual = manuals.find(({ id }) => id === place.manualId);
      if (!manual || place.state !== state) return [];
      const isOutdated = place.version !== manual.file?.storageId;
      const where = isOutdated ? words.inEarlierEdition(place.page) : words.number(place.page);
      const key = `${place.version} ${place.page}`;
      const row = {
        title: place.section ?? manualTitle(manual),
        subtitle: [where, place.section && manualTitle(manual)].filter(Boolean).join(' · '),
        onPress: () => open(manual, place),
      };
      if (state === 'position') return <ListRow key={key} {...row} />;
      return (
        <Row key={key} gap="none" style={{ marginRight: -space.gap }}>
          <Column grow>
            <ListRow {...row} trailing={<></>} />
          </Column>
          <BookmarkButton place={place} places={places} />
        </Row>
      );
    });
    return (
      rows.length > 0 && (
        <Section title={title}>
          <RowsCard>{rows}</RowsCard>
        </Section>
      )
    );
  }

  return (
    <>
      {section(words.resume, 'position')}
      {section(words.bookmarks, 'bookmarked')}
    </>
  );
}
