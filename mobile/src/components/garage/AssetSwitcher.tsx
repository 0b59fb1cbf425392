import type { Asset } from '@warranty-garage/domain';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { space } from '@/constants/theme';
import { useSetActiveAsset } from '@/hooks/useActiveAsset';
import { useAssets } from '@/hooks/useAssets';
import { t } from '@/i18n';
import { suffixesOf, uniqueName } from '@/lib/asset-text';

import { Dropdown } from '@/components/ui/Dropdown';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { SwitcherMenu } from './SwitcherMenu';

/** What a narrow header fits on one line at the title's size. */
const TITLE_CHARACTERS = 12;

/** Cutting such a nickname short could make it read like the other. */
function startsLikeAnother({ nickname }: Asset, garage: Asset[]): boolean {
  const start = nickname.slice(0, TITLE_CHARACTERS);
  return garage.some((other) => other.nickname !== nickname && other.nickname.startsWith(start));
}

interface Props {
  active: Asset;
  /** Smaller, beside a back button. */
  compact?: boolean;
}

/** A header's title: the active asset's name, which drops down the others. Choosing one stays on the same screen. */
export function AssetSwitcher({ active, compact }: Props) {
  const { data: assets = [] } = useAssets();
  const suffix = suffixesOf(assets).name.get(active.id);
  const name = uniqueName(active, assets);
  const [open, setOpen] = useState(false);
  const setActiveAsset = useSetActiveAsset();
  const close = () => setOpen(false);

  function choose(assetId: string) {
    close();
    setActiveAsset(assetId);
  }

  return (
    <>
      <Touchable
        aria-label={t.garage.switcher.open(name)}
        aria-expanded={open}
        onPress={() => setOpen(true)}
        style={styles.button}
      >
        <Row wrap gap="none" align="baseline" style={styles.shrinks}>
          <Text
            variant={compact || name.length > TITLE_CHARACTERS ? 'heading' : 'title'}
            numberOfLines={startsLikeAnother(active, assets) ? undefined : 2}
            style={styles.shrinks}
          >
            {suffix ? `${active.nickname} ` : active.nickname}
          </Text>
          {/* Apart from the nickname, so that it is never cut off. */}
          {suffix && (
            <Text variant="label" tone="muted">
              {suffix}
            </Text>
          )}
        </Row>
        <Icon name="expand" tone="accent" />
      </Touchable>
      {open && (
        <Dropdown title={t.garage.switcher.title} onClose={close}>
          <SwitcherMenu activeId={active.id} onChoose={choose} onLeave={close} />
        </Dropdown>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // The touch target reaches over the line above, so that the header keeps its height.
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    maxWidth: '100%',
    gap: space.xs,
    marginVertical: -7,
    paddingVertical: 7,
  },
  shrinks: { flexShrink: 1 },
});
