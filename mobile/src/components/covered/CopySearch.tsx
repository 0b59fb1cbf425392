import type { Contract } from '@warranty-garage/domain';
import type { Question } from '@warranty-garage/domain/products/covered/question';
import { TOPICS } from '@warranty-garage/domain/products/topics';

import { CopyRow } from '@/components/contracts/CopyRow';
import { MarkedText } from '@/components/manuals/MarkedText';
import { showPage } from '@/components/manuals/show-page';
import { RowsCard } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { ListCard } from '@/components/ui/ListCard';
import { Section } from '@/components/ui/Section';
import { copyOf } from '@/hooks/useContractCopies';
import { useFileSearch } from '@/hooks/useManualIndex';
import { t } from '@/i18n';

const MAX_HITS = 3;

interface Props {
  /** Those whose terms don't answer, the likeliest first. */
  contracts: Contract[];
  phrase: string;
  question: Question;
}

/** The pages of the signed copies that mention the question or, failing that, the first contract's whole copy. */
export function CopySearch({ contracts, phrase, question }: Props) {
  const { index } = useFileSearch(contracts.flatMap((contract) => copyOf(contract) ?? []));
  const queries = question.topic ? TOPICS[question.topic].keywords.split(', ') : [question.name];
  const results = [phrase, ...queries]
    .map((query) => index && { query, ...index.search(query, MAX_HITS) })
    .find((each) => each?.isGoodMatch);
  const hits = (results?.hits ?? []).flatMap((hit) => {
    const contract = contracts.find(({ id }) => id === hit.manualId);
    const copy = contract && copyOf(contract);
    return copy ? { ...hit, copy, name: contract.productName } : [];
  });

  if (hits.length === 0) {
    return (
      contracts[0]?.copy && (
        <RowsCard>
          <CopyRow contract={contracts[0]} />
        </RowsCard>
      )
    );
  }
  return (
    <Section title={t.products.ask.inCopy} icon="contract">
      {hits.map(({ copy, name, page, section, snippet }) => (
        <ListCard
          key={`${copy.id} ${page}`}
          title={section ?? name}
          subtitle={section ? name : undefined}
          trailing={<Chip label={t.manuals.page.number(page)} tone="accent" />}
          onPress={() => showPage(copy, page, { q: results?.query })}
        >
          <MarkedText pieces={snippet} tone="muted" />
        </ListCard>
      ))}
    </Section>
  );
}
