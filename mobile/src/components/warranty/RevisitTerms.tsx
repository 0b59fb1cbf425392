import type { TypicalTerms } from '@warranty-garage/domain';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { useApplyTypicalTerms } from '@/hooks/useWarranty';
import { t } from '@/i18n';
import { coverageName } from '@/lib/coverage-text';
import { errorMessage } from '@/services/api/errors';
import type { TypicalTermsChoice } from '@/services/api/warranty';

interface Props {
  assetId: string;
  typical: TypicalTerms;
}

function ChoiceButton({ assetId, label, choice }: { assetId: string; label: string; choice: TypicalTermsChoice }) {
  const { mutate, isPending, error } = useApplyTypicalTerms(assetId);
  return (
    <>
      <Button compact variant="secondary" label={label} busy={isPending} onPress={() => mutate(choice)} />
      {error && <Notice tone="bad" message={errorMessage(error)} />}
    </>
  );
}

/** Lets the owner pick another trim, accept typical terms that were passed over, or restore removed ones. */
export function RevisitTerms({ assetId, typical: { applied, trim, terms, restorable = [] } }: Props) {
  const label = applied ? trim && t.warranty.questions.otherTrim(trim) : terms.length > 0 && t.warranty.offer.rest;
  return (
    <>
      {label && <ChoiceButton assetId={assetId} label={label} choice={{ trim: null }} />}
      {restorable.length > 0 && (applied || terms.length === 0) && (
        <ChoiceButton
          assetId={assetId}
          label={t.warranty.offer.restore(restorable.map(coverageName))}
          choice={{ restore: true }}
        />
      )}
    </>
  );
}
