import { type Asset, canStartClaim, type Contract } from '@warranty-garage/domain';
import { router } from 'expo-router';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useToday } from '@/hooks/useClock';
import { useAuthorizationPhone } from '@/hooks/useContracts';
import { t } from '@/i18n';
import { showsMileage } from '@/lib/contract-text';

import { Button } from '@/components/ui/Button';
import { CallButton } from '@/components/ui/CallButton';
import { Column, Row } from '@/components/ui/Layout';
import { ShopCard } from './ShopCard';

interface Props {
  contract: Contract;
  asset: Asset;
}

/** What an owner needs at a service desk: whom to call, and the card to show. */
export function DeskActions({ contract, asset, atRoadside }: Props & { atRoadside?: boolean }) {
  const phone = useAuthorizationPhone(contract, atRoadside);
  const [showingCard, showCard] = useState(false);
  return (
    <Row wrap align="stretch">
      <View style={styles.half}>
        <CallButton phone={phone} label={t.contracts.call} />
      </View>
      {showsMileage(contract) && (
        <View style={styles.half}>
          <Button variant="secondary" icon="shop" label={t.contracts.shopCard.title} onPress={() => showCard(true)} />
        </View>
      )}
      {showingCard && <ShopCard contract={contract} asset={asset} onClose={() => showCard(false)} />}
    </Row>
  );
}

export function ContractActions({ contract, asset }: Props) {
  const canClaim = canStartClaim(contract, asset.reading?.odometerKm ?? null, useToday());
  return (
    <Column>
      <Button
        icon="claim"
        label={t.contracts.startClaim}
        disabled={!canClaim}
        onPress={() => router.push(`/claim-form/${contract.id}`)}
      />
      <DeskActions contract={contract} asset={asset} />
    </Column>
  );
}

const styles = StyleSheet.create({ half: { flexGrow: 1, minWidth: '35%', maxWidth: '100%' } });
