import { ASSET_COLORS } from '@warranty-garage/domain/schemas';
import { useController, useWatch } from 'react-hook-form';

import { radius } from '@/constants/theme';
import { themedStyles } from '@/hooks/useTheme';
import { t } from '@/i18n';

import { AssetAvatar } from '@/components/garage/AssetAvatar';
import { Field } from '@/components/ui/form/Field';
import { Row } from '@/components/ui/Layout';
import { Touchable } from '@/components/ui/Touchable';
import type { AssetFormState } from './asset-form';

const words = t.garage.form;

/** Each choice previews the asset's icon as the Garage will show it. */
export function ColorField({ form: { control } }: { form: AssetFormState }) {
  const styles = useStyles();
  const type = useWatch({ control, name: 'type' });
  const { field } = useController({ control, name: 'color' });
  return (
    <Field label={words.color} optional>
      <Row wrap gap="xs" role="radiogroup" aria-label={words.color}>
        {[null, ...ASSET_COLORS].map((color) => (
          <Touchable
            key={color}
            role="radio"
            aria-label={color ? t.garage.colors[color] : words.noColor}
            aria-checked={color === field.value}
            onPress={() => field.onChange(color)}
            style={[styles.swatch, color === field.value && styles.chosen]}
          >
            <AssetAvatar asset={{ type, color }} size={40} />
          </Touchable>
        ))}
      </Row>
    </Field>
  );
}

const useStyles = themedStyles((colors) => ({
  swatch: { padding: 2, borderWidth: 2, borderRadius: radius.card, borderColor: 'transparent' },
  chosen: { borderColor: colors.text },
}));
