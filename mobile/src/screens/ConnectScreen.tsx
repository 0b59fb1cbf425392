import { type Asset, ASSET_TRAITS } from '@warranty-garage/domain';
import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';

import { CarOutline } from '@/components/readings/CarOutline';
import { ConsentSummary } from '@/components/readings/ConsentSummary';
import { LinkNotice } from '@/components/readings/LinkNotice';
import { Unavailable } from '@/components/shell/Unavailable';
import { RouteAsset } from '@/components/shell/RouteAsset';
import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { Column } from '@/components/ui/Layout';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { Text } from '@/components/ui/Text';
import { showToast } from '@/components/ui/Toast';
import { useAssetName } from '@/hooks/useAssetName';
import { useConnect, useDisconnect } from '@/hooks/useConnect';
import { useDeployment } from '@/hooks/useMe';
import { useOnline } from '@/hooks/useOnline';
import { useOpenAsset } from '@/hooks/useOpenAsset';
import { t } from '@/i18n';
import { errorMessage, isApiError } from '@/services/api/errors';

const words = t.readings.connect;

type Connect = ReturnType<typeof useConnect>;

function Failure({ start, finish, refusal }: Connect) {
  const error = start.error ?? finish.error;
  if (error && !finish.isFetching) return <Notice tone="bad" title={words.failed} message={errorMessage(error)} />;
  return refusal ? <Notice tone="bad" {...words.errors[refusal]} /> : null;
}

function ConnectButton({ asset, connect: { start, finish, refusal } }: { asset: Asset; connect: Connect }) {
  const online = useOnline();
  const simulated = useDeployment()?.sandbox;
  const status = asset.reading?.status;
  const firstTime = simulated ? words.nextSimulated : words.next;
  const note = online ? !status && firstTime : words.needsNetwork;

  function label() {
    if (finish.isFetching) return words.finishing;
    if (refusal || finish.isError || start.isError) return words.tryAgain;
    return status === 'revoked' ? words.reconnect : status ? words.again : words.proceed;
  }
  // The consent still stands when only its confirmation failed.
  const press = () => (isApiError(finish.error) && finish.error.isTemporary ? finish.refetch() : start.mutate());

  return (
    <>
      {note && (
        <Text variant="caption" center>
          {note}
        </Text>
      )}
      <Button
        label={label()}
        variant={status && status !== 'revoked' ? 'secondary' : 'primary'}
        busy={start.isPending || finish.isFetching}
        disabled={!online}
        onPress={press}
      />
    </>
  );
}

function Disconnect({ asset }: { asset: Asset }) {
  const nameOf = useAssetName();
  const [asking, setAsking] = useState(false);
  const disconnect = useDisconnect(asset.id);
  const openAsset = useOpenAsset();

  async function confirm() {
    await disconnect();
    showToast(words.disconnected);
    openAsset(asset.id);
  }

  return (
    <>
      <Button label={words.disconnect} variant="plainDanger" disabled={!useOnline()} onPress={() => setAsking(true)} />
      <ConfirmSheet
        destructive
        visible={asking}
        title={words.disconnectTitle(nameOf(asset))}
        message={words.disconnectBody}
        confirmLabel={words.disconnectYes}
        onConfirm={confirm}
        onClose={() => setAsking(false)}
      />
    </>
  );
}

function Consent({ asset }: { asset: Asset }) {
  const nameOf = useAssetName();
  const connect = useConnect(asset.id);
  const openAsset = useOpenAsset();
  const done = useIsFocused() && connect.finish.isSuccess;
  useEffect(() => {
    if (!done) return;
    showToast(words.done);
    openAsset(asset.id);
  }, [done, asset.id, openAsset]);

  const status = asset.reading?.status;
  const working = status === 'active';
  const footer = (
    <>
      <ConnectButton asset={asset} connect={connect} />
      {status && <Disconnect asset={asset} />}
    </>
  );
  return (
    <Screen title={status ? words.manage : words.action} eyebrow={nameOf(asset)} back="/dashboard" footer={footer}>
      <ScrollBody>
        <Failure {...connect} />
        <LinkNotice reading={asset.reading} />
        <Column align="center" gap="xs">
          <CarOutline height={150} toneOf={() => (working ? 'good' : 'accent')} />
          <Text variant="title" center>
            {working ? words.connected : words.invite}
          </Text>
          <Text tone="muted" center>
            {working ? words.connectedBody : words.inviteBody}
          </Text>
        </Column>
        <ConsentSummary missing={asset.reading?.missing} />
      </ScrollBody>
    </Screen>
  );
}

function ConnectAsset({ asset }: { asset: Asset }) {
  const nameOf = useAssetName();
  const notSetUp = useDeployment()?.canConnectVehicles === false && !asset.reading?.status;
  const { connectable } = ASSET_TRAITS[asset.type];
  if (connectable && !notSetUp) return <Consent asset={asset} />;
  return (
    <Screen title={words.action} eyebrow={nameOf(asset)} back="/dashboard">
      <Unavailable {...(connectable ? words.notSetUp : words.notForThis)} />
    </Screen>
  );
}

export const ConnectScreen = () => <RouteAsset>{(asset) => <ConnectAsset asset={asset} />}</RouteAsset>;
