import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useAssetName } from '@/hooks/useAssetName';
import { useGarageRefetched } from '@/hooks/useGarageRefetched';
import { t } from '@/i18n';
import { lastNotFound } from '@/services/api/client';

import { showToast } from '@/components/ui/Toast';

/** Paths whose first segment is also the key of the query that lists their records. */
const RECORD_PATH = /^\/(assets|contracts|claims|documents)\//;

/** Refetches a list when one of its records gives a 404, so that screens fall back, and says why an asset is gone. */
export function DeletedAssetWatcher() {
  const queryClient = useQueryClient();
  const nameOf = useAssetName();

  useEffect(
    () =>
      lastNotFound.subscribe(({ path }) => {
        const list = RECORD_PATH.exec(path)?.[1];
        if (list) void queryClient.invalidateQueries({ queryKey: [list] }, { cancelRefetch: false });
      }),
    [queryClient],
  );

  useGarageRefetched((before, after) => {
    const remaining = new Set(after.map(({ id }) => id));
    const [first, ...others] = before.filter(({ id }) => !remaining.has(id));
    if (first) showToast(t.common.assetsDeleted(nameOf(first), others.length), 'accent');
  });

  return null;
}
