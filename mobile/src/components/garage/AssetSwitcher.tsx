import type { Asset } from '@warranty-garage/domain';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { space } from '@/constants/theme';
import { useSetActiveAsset } from '@/hooks/useActiveAsset';
import { useAssetName } from '@/hooks/useAssetName';
import { t } from '@/i18n';

import { Dropdown } from '@/components/ui/Dropdown';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { SwitcherMenu } from './SwitcherMenu';

interface Props {
  active: Asset;
  /** Smaller, beside a back button. */
  compact?: boolean;
}

/** A header's title: the active asset's name, which drops down the others. Choosing one stays on the same screen. */
export function AssetSwitcher({ active, compact }: Props) {
  const nameOf = useAssetName();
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
        aria-label={t.garage.switcher.open(nameOf(active))}
        aria-expanded={open}
        onPress={() => setOpen(true)}
        style={styles.button}
      >
        <Text variant={compact ? 'heading' : 'title'} numberOfLines={1} style={styles.name}>
          {nameOf(active)}
        </Text>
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
  },
  name: { flexShrink: 1 },
});
