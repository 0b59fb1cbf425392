import type { ManualPage } from '@warranty-garage/domain';
import { StyleSheet } from 'react-native';

import type { Places } from '@/hooks/useManualPlaces';
import { t } from '@/i18n';

import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';

export function BookmarkButton({ place, places }: { place: ManualPage; places: Places }) {
  const isOn = places.isBookmarked(place);
  const label = isOn ? t.manuals.page.unbookmark : t.manuals.page.bookmark;
  return (
    <Touchable aria-label={label(place.page)} onPress={() => places.toggleBookmark(place)} style={styles.button}>
      <Icon name="bookmark" tone="accent" filled={isOn} />
    </Touchable>
  );
}

const styles = StyleSheet.create({ button: { alignItems: 'center', justifyContent: 'center' } });
