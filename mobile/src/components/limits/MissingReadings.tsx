import type { Limit, LimitKind } from '@warranty-garage/domain';

import { openOdometerForm } from '@/components/readings/odometer-route';
import { Button } from '@/components/ui/Button';
import type { IconName } from '@/constants/icons';
import { t } from '@/i18n';

const FORMS: Record<LimitKind, { label: string; icon: IconName; open: (assetId: string) => void } | null> = {
  time: null,
  distance: { label: t.readings.odometer.enter, icon: 'odometer', open: openOdometerForm },
};

/** A button for each reading that a limit needs and doesn't have. */
export function MissingReadings({ assetId, limits }: { assetId: string; limits: Limit[] }) {
  return limits.map(({ kind, current }) => {
    const form = FORMS[kind];
    if (current !== null || !form) return null;
    const { open, ...button } = form;
    return <Button key={kind} compact variant="secondary" {...button} onPress={() => open(assetId)} />;
  });
}
