import type { Manual } from '@warranty-garage/domain';

import { space } from '@/constants/theme';
import { type Place, useManualPlaces } from '@/hooks/useManualPlaces';
import { t } from '@/i18n';

import { RowsCard } from '../ui/Card';
import { Column, Row } from '../ui/Layout';
import { ListRow } from '../ui/ListCard';
import { Section } from '../ui/Section';
import { BookmarkButton } from './BookmarkButton';
import { useOpenManual } from './useOpenManual';

const words = t.manuals.page;

/** Bookmarks, then the recent pages that aren't among them. */
export function SavedPlaces({ assetId, manuals }: { assetId: string; manuals: Manual[] }) {
  const places = useManualPlaces(assetId);
  const { openPage } = useOpenManual(assetId);

  function section(title: string, listed: Place[]) {
    const rows = listed.flatMap((place) => {
      const manual = manuals.find(({ id }) => id === place.manualId);
      if (!manual) return [];
      return (
        <Row key={`${place.manualId} ${place.page}`} gap="none" style={{ marginRight: -space.gap }}>
          <Column grow>
            <ListRow
              title={place.section ?? manual.title}
              subtitle={[words.number(place.page), place.section && manual.title].filter(Boolean).join(' · ')}
              trailing={<></>}
              onPress={() => openPage(manual, place)}
            />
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
      {section(words.bookmarks, places.bookmarks)}
      {section(
        words.recent,
        places.recent.filter((place) => !places.isBookmarked(place)),
      )}
    </>
  );
}
