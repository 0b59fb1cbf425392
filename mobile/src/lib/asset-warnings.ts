import type { AssetType, DecodedVin } from '@warranty-garage/domain';
import { type DecodedValues, vinMismatches } from '@warranty-garage/domain/assets/decoded-fields';
import { type InServiceFacts, inServiceWarning } from '@warranty-garage/domain/assets/in-service';

import { t } from '@/i18n';

/** Null when the typed values agree with the VIN. */
export function vinMismatchText(typed: DecodedValues & { type: AssetType }, decoded: DecodedVin): string | null {
  const fields = vinMismatches(typed, decoded);
  const describe = (values: DecodedValues) =>
    fields.map((field) => (field === 'fuel' ? values.fuel && t.garage.fuels[values.fuel] : values[field])).join(' ');
  return fields.length > 0 ? t.garage.form.vinMismatch(describe(decoded), describe(typed)) : null;
}

/** Null when the in-service date is plausible. */
export function inServiceWarningText(facts: InServiceFacts): string | null {
  const warning = inServiceWarning(facts);
  return warning && t.garage.inServiceWarnings[warning](facts.year ?? 0);
}
