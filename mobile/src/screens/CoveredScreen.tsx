import type { Asset, Contract } from '@warranty-garage/domain';
import { prepareAnswers } from '@warranty-garage/domain/products/covered/answers';
import { useDeferredValue, useEffect, useState } from 'react';
import { Platform } from 'react-native';

import { linkContractAction, NoContracts } from '@/components/contracts/NoContracts';
import { Answers } from '@/components/covered/Answers';
import { FactoryCoverages, useRunningCoverages } from '@/components/covered/FactoryCoverages';
import { AssetScreen } from '@/components/shell/AssetScreen';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Layout';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { SearchBox } from '@/components/ui/SearchBox';
import { QueryState } from '@/components/ui/States';
import { Text } from '@/components/ui/Text';
import { useContracts } from '@/hooks/useContracts';
import { useRefresh } from '@/hooks/useRefresh';
import { t } from '@/i18n';

const words = t.products.ask;
const SHORTEST_PHRASE = 2;

function Search({ contracts, asset }: { contracts: Contract[]; asset: Asset }) {
  const [typed, setTyped] = useState('');
  const phrase = useDeferredValue(typed.trim());
  useEffect(() => prepareAnswers(contracts), [contracts]);
  return (
    <>
      <SearchBox autoFocus label={words.label} placeholder={words.placeholder} value={typed} onChangeText={setTyped} />
      {phrase.length >= SHORTEST_PHRASE ? (
        <Answers phrase={phrase} contracts={contracts} asset={asset} onAsk={setTyped} />
      ) : (
        <>
          <Text tone="muted">{contracts.length > 0 ? words.searches(contracts.length) : words.factoryOnly}</Text>
          <Row wrap>
            {words.examples.map((example) => (
              <Button key={example} compact variant="secondary" label={example} onPress={() => setTyped(example)} />
            ))}
          </Row>
          <FactoryCoverages asset={asset} />
        </>
      )}
      {contracts.length === 0 && <Button variant="secondary" {...linkContractAction(asset)} />}
    </>
  );
}

function IsItCovered({ asset }: { asset: Asset }) {
  const query = useContracts(asset.id);
  const hasFactoryCover = useRunningCoverages(asset).length > 0;
  return (
    <ScrollBody keyboardDismissMode={Platform.OS === 'web' ? 'none' : 'on-drag'} onRefresh={useRefresh(query)}>
      <QueryState query={query}>
        {(contracts) =>
          contracts.length > 0 || hasFactoryCover ? (
            <Search contracts={contracts} asset={asset} />
          ) : (
            <NoContracts asset={asset} />
          )
        }
      </QueryState>
    </ScrollBody>
  );
}

export function CoveredScreen() {
  return (
    <AssetScreen title={words.title} back="/contracts">
      {(asset) => <IsItCovered asset={asset} />}
    </AssetScreen>
  );
}
