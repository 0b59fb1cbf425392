import type { TypicalTerms } from '@warranty-garage/domain';
import { FUELS } from '@warranty-garage/domain/schemas';

import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Layout';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { useApplyTypicalTerms, useWarrantyAnswer } from '@/hooks/useWarranty';
import { t } from '@/i18n';
import { errorMessage } from '@/services/api/errors';

import { Answers, YES_OR_NO } from './Answers';

const words = t.warranty.questions;
const FUEL_CHOICES = FUELS.map((value) => ({ value, label: t.garage.fuels[value] }));

/** The next fact that could lengthen a typical term, one at a time. */
export function TermsQuestion({ assetId, typical }: { assetId: string; typical: TypicalTerms }) {
  const answer = useWarrantyAnswer(assetId);
  const chooseTrim = useApplyTypicalTerms(assetId);
  const [question] = typical.questions;
  if (!question) return null;
  const error = answer.error ?? chooseTrim.error;
  const isSaving = answer.isPending || chooseTrim.isPending;
  const trims = typical.trims.map((value) => ({ value, label: value }));

  return (
    <Card>
      <Column gap="none">
        <Text variant="strong">{words[question]}</Text>
        <Text variant="caption">{words.why}</Text>
      </Column>
      {question === 'fuel' && (
        <Answers options={FUEL_CHOICES} isSaving={isSaving} onAnswer={(fuel) => answer.mutate({ fuel })} />
      )}
      {question === 'boughtNew' && (
        <Answers options={YES_OR_NO} isSaving={isSaving} onAnswer={(boughtNew) => answer.mutate({ boughtNew })} />
      )}
      {question === 'trim' && (
        <Answers options={trims} isSaving={isSaving} onAnswer={(trim) => chooseTrim.mutate({ trim })} />
      )}
      {error && <Notice tone="bad" message={errorMessage(error)} />}
    </Card>
  );
}
