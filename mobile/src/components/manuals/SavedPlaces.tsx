import type { Manual } from '@warranty-garage/domain';
import { router } from 'expo-router';

import { space } from '@/constants/theme';
import { type Place, useManualPlaces } from '@/hooks/useManualPlaces';
import { t } from '@/i18n';

import { RowsCard } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Layout';
import { ListRow } from '@/components/ui/ListCard';
import { Section } from '@/components/ui/Section';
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
      const isOutdated = place.version !== manual.file?.storageId;
      const where = isOutdated ? words.inEarlierEdition(place.page) : words.number(place.page);
      const open = () =>
        isOutdated && place.section ? router.setParams({ q: place.section }) : openPage(manual, place);
      return (
        <Row key={`${place.version} ${place.page}`} gap="none" style={{ marginRight: -space.gap }}>
          <Column grow>
            <ListRow
              title={place.section ?? manual.title}
              subtitle={[where, place.section && manual.title].filter(Boolean).join(' · ')}
              trailing={<></>}
              onPress={open}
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
