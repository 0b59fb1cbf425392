import { zodResolver } from '@hookform/resolvers/zod';
import type { Asset } from '@warranty-garage/domain';
import { lastNameSchema, linkInputSchema } from '@warranty-garage/domain/schemas';
import { useForm } from 'react-hook-form';

import { SampleContracts } from '@/components/contracts/SampleContracts';
import { RouteAsset } from '@/components/shell/RouteAsset';
import { CallButton } from '@/components/ui/CallButton';
import { FormScreen } from '@/components/ui/form/FormScreen';
import { TextField } from '@/components/ui/form/TextField';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { showToast } from '@/components/ui/Toast';
import { useAssetName } from '@/hooks/useAssetName';
import { useLinkContract } from '@/hooks/useContracts';
import { useDeployment } from '@/hooks/useMe';
import { useOpenAsset } from '@/hooks/useOpenAsset';
import { t } from '@/i18n';

const words = t.contracts.link;
const formSchema = linkInputSchema.extend({ lastName: lastNameSchema });

function LinkForm({ asset }: { asset: Asset }) {
  const nameOf = useAssetName();
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { assetId: asset.id, contractNumber: '', lastName: '' },
  });
  const { mutateAsync: link } = useLinkContract();
  const openAsset = useOpenAsset();
  const { administratorName, administratorPhone } = useDeployment() ?? {};

  return (
    <FormScreen
      form={form}
      eyebrow={nameOf(asset)}
      title={words.title}
      back="/contracts"
      submitLabel={words.title}
      onSubmit={async (values) => {
        await link(values);
        openAsset(asset.id, '/contracts');
        showToast(words.linked);
      }}
    >
      <Text tone="muted">{words.intro}</Text>
      <TextField
        control={form.control}
        name="contractNumber"
        label={words.number}
        autoCapitalize="characters"
        autoCorrect={false}
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('lastName')}
      />
      <TextField
        control={form.control}
        name="lastName"
        label={words.lastName}
        hint={words.lastNameHint}
        autoCapitalize="words"
        autoComplete="family-name"
        autoCorrect={false}
      />
      <SampleContracts
        onPick={({ contractNumber, lastName }) => form.reset({ assetId: asset.id, contractNumber, lastName })}
      />
      {administratorPhone ? (
        <Notice tone="neutral" message={words.help}>
          <CallButton
            compact
            phone={administratorPhone}
            label={t.common.call(administratorName ?? administratorPhone)}
          />
        </Notice>
      ) : null}
    </FormScreen>
  );
}

export function LinkContractScreen() {
  return <RouteAsset>{(asset) => <LinkForm asset={asset} />}</RouteAsset>;
}
