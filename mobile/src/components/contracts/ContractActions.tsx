import { type Asset, canStartClaim, type Contract, type ProductKind } from '@warranty-garage/domain';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useToday } from '@/hooks/useClock';
import { useAuthorizationPhone, useServicePhone } from '@/hooks/useContracts';
import { openLink } from '@/hooks/useOpenFile';
import { t } from '@/i18n';
import { showsMileage } from '@/lib/contract-text';
import { errorMessage } from '@/services/api/errors';

import { Button } from '@/components/ui/Button';
import { CallButton } from '@/components/ui/CallButton';
import { Column, Row } from '@/components/ui/Layout';
import { showToast } from '@/components/ui/Toast';
import { ShopCard } from './ShopCard';

interface Props {
  contract: Contract;
  asset: Asset;
}

/** One button, with the shop card's beside it where a shop would ask for that. */
function BesideShopCard({ contract, asset, children }: Props & { children: ReactNode }) {
  const [showingCard, showCard] = useState(false);
  return (
    <Row wrap align="stretch">
      <View style={styles.half}>{children}</View>
      {showsMileage(contract) && (
        <View style={styles.half}>
          <Button variant="secondary" icon="shop" label={t.contracts.shopCard.title} onPress={() => showCard(true)} />
        </View>
      )}
      {showingCard && <ShopCard contract={contract} asset={asset} onClose={() => showCard(false)} />}
    </Row>
  );
}

/** What an owner needs at a service desk: whom to call, and the card to show. */
export function DeskActions({ contract, asset, atRoadside }: Props & { atRoadside?: boolean }) {
  const phone = useAuthorizationPhone(contract, atRoadside);
  return (
    <BesideShopCard contract={contract} asset={asset}>
      <CallButton phone={phone} label={t.contracts.call} />
    </BesideShopCard>
  );
}

function RoadsideButton({ contract }: Pick<Props, 'contract'>) {
  return <CallButton variant="primary" phone={useAuthorizationPhone(contract)} label={t.contracts.callRoadside} />;
}

function BookingButton({ contract }: Pick<Props, 'contract'>) {
  const phone = useServicePhone(contract);
  const url = contract.product?.bookingUrl;
  if (!url) return <CallButton variant="primary" phone={phone} label={t.contracts.callToBook} />;
  const open = () => openLink(url).catch((error) => showToast(errorMessage(error), 'bad'));
  return <Button icon="date" label={t.contracts.book} onPress={open} />;
}

/** Every other kind leads with Start claim. */
const LEADING_ACTIONS: Partial<Record<ProductKind, typeof BookingButton>> = {
  roadside: RoadsideButton,
  prepaid_maintenance: BookingButton,
};

export function ContractActions({ contract, asset }: Props) {
  const canClaim = canStartClaim(contract, asset.reading?.odometerKm ?? null, useToday());
  const Leading = canClaim ? LEADING_ACTIONS[contract.product?.kind ?? 'other'] : undefined;
  const startClaim = (
    <Button
      icon="claim"
      variant={Leading ? 'secondary' : 'primary'}
      label={t.contracts.startClaim}
      disabled={!canClaim}
      onPress={() => router.push(`/claim-form/${contract.id}`)}
    />
  );
  return Leading ? (
    <Column>
      <Leading contract={contract} />
      <BesideShopCard contract={contract} asset={asset}>
        {startClaim}
      </BesideShopCard>
    </Column>
  ) : (
    <Column>
      {startClaim}
      <DeskActions contract={contract} asset={asset} />
    </Column>
  );
}

const styles = StyleSheet.create({ half: { flexGrow: 1, minWidth: '35%', maxWidth: '100%' } });
