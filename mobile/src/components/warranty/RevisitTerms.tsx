import type { TypicalTerms } from '@warranty-garage/domain';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { useApplyTypicalTerms } from '@/hooks/useWarranty';
import { t } from '@/i18n';
import { errorMessage } from '@/services/api/errors';

/** Keeps two choices open: the trim that was picked, and an offer of typical terms that was passed over. */
export function RevisitTerms({
  assetId,
  typical: { applied, trim, terms },
}: {
  assetId: string;
  typical: TypicalTerms;
}) {
  const { mutate, isPending, error } = useApplyTypicalTerms(assetId);
  const label = applied ? trim && t.warranty.questions.otherTrim(trim) : terms.length > 0 && t.warranty.offer.rest;
  if (!label) return null;
  return (
    <>
      <Button compact variant="secondary" label={label} busy={isPending} onPress={() => mutate({ trim: null })} />
      {error && <Notice tone="bad" message={errorMessage(error)} />}
    </>
  );
}
