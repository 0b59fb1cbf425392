import { type Asset, type AssetInput, type FieldError, typedNickname } from '@warranty-garage/domain';
import { DECODED_FIELDS } from '@warranty-garage/domain/assets/decoded-fields';
import { useRef, useState } from 'react';

import { AssetForm } from '@/components/asset-form/AssetForm';
import { LossRow } from '@/components/asset-form/LossRow';
import { RouteAsset } from '@/components/shell/RouteAsset';
import type { Confirm, Question } from '@/components/ui/useConfirm';
import { useAssetChanges } from '@/hooks/useAssetChanges';
import { useAssetName } from '@/hooks/useAssetName';
import { useOpenAsset } from '@/hooks/useOpenAsset';
import { t } from '@/i18n';
import { isApiError } from '@/services/api/errors';

const words = t.garage.form;

function lossQuestion({ type }: AssetInput, losses: FieldError[]): Question {
  const isNewType = losses.some(({ field }) => field === 'type');
  return {
    ...(isNewType ? words.newType(t.garage.types[type]) : words.newIdentifier),
    destructive: true,
    message: words.losses,
    children: losses.map(({ message }) => <LossRow key={message} icon="excluded" text={message} />),
  };
}

function EditAsset({ asset }: { asset: Asset }) {
  const nameOf = useAssetName();
  const [opened] = useState({ ...asset, nickname: typedNickname(asset) });
  const { change } = useAssetChanges();
  const openAsset = useOpenAsset();
  /** Kept across tries, since one whose reply was lost may have saved a value that the owner then undid. */
  const editedFields = useRef(new Set<keyof AssetInput>());

  /** Only what was edited here is sent, so a change made meanwhile on another phone stays. */
  function changesIn(input: AssetInput) {
    const edited = editedFields.current;
    for (const field of Object.keys(input) as (keyof AssetInput)[])
      if (input[field] !== opened[field]) edited.add(field);
    // Left out, these would follow the VIN on the server, whatever the form shows.
    if (edited.has('vin')) for (const field of DECODED_FIELDS) edited.add(field);
    return Object.fromEntries([...edited].map((field) => [field, input[field]]));
  }

  async function save(input: AssetInput, confirm: Confirm) {
    const changes = changesIn(input);
    try {
      await change(asset.id, changes);
    } catch (error) {
      if (!isApiError(error, 'links_would_drop')) throw error;
      if (!(await confirm(lossQuestion(input, error.fieldErrors)))) return;
      await change(asset.id, { ...changes, dropLinks: true });
    }
    openAsset(asset.id);
  }

  return <AssetForm asset={asset} eyebrow={nameOf(asset)} title={words.editTitle} back="/dashboard" onSave={save} />;
}

export function EditAssetScreen() {
  return <RouteAsset>{(asset) => <EditAsset asset={asset} />}</RouteAsset>;
}
