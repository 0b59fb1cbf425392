import * as z from 'zod';

import { type Fuel, FUELS } from '../assets/schemas';
import { looseKey, toKm } from '../common';
import { requiredText } from '../common/fields';
import { COVERAGE_KINDS } from './kinds';
import { coverageInputSchema, TERMS_QUESTIONS, type TypicalTerms } from './schemas';

const MAX_TERMS_PER_MAKE = 300;
const MAX_MILES = 1_000_000;

const year = z.number().int().min(1900).max(2200);

/** One row of a make's warranty. Each optional condition narrows the vehicles that it applies to. */
const factoryTermSchema = z
  .strictObject({
    kind: z.enum(COVERAGE_KINDS),
    label: requiredText(40).optional(),
    months: coverageInputSchema.shape.months,
    miles: z.number().int().min(1).max(MAX_MILES).optional(),
    from: year,
    to: year.optional(),
    models: z.array(requiredText(60)).min(1).max(20).optional(),
    fuels: z.array(z.enum(FUELS)).min(1).max(FUELS.length).optional(),
    trim: requiredText(40).optional(),
    firstOwner: z.literal(true).optional(),
    note: requiredText(200).optional(),
  })
  .refine(({ from, to = from }) => to >= from, { path: ['to'], error: 'The last model year is before the first.' })
  .refine(({ kind, label }) => kind !== 'other' || label, { path: ['label'], error: 'Name this coverage.' });

export const factoryTermsSchema = z.array(factoryTermSchema).max(MAX_TERMS_PER_MAKE);

export type FactoryTerm = z.infer<typeof factoryTermSchema>;

/** Null is an unanswered question. */
export interface TermsAnswers {
  fuel: Fuel | null;
  boughtNew: boolean | null;
  trim: string | null;
}

/** A row names the start of a model: "Silverado" covers "Silverado 1500". */
export function termsForModel(terms: FactoryTerm[], { model, year }: { model: string; year: number }): FactoryTerm[] {
  const modelKey = looseKey(model);
  return terms.filter(
    ({ from, to = Infinity, models }) =>
      year >= from && year <= to && (models?.some((name) => modelKey.startsWith(looseKey(name))) ?? true),
  );
}

const appliesTo = ({ fuel, boughtNew, trim }: TermsAnswers, term: FactoryTerm) =>
  (!term.firstOwner || boughtNew === true) &&
  (term.trim === undefined || term.trim === trim) &&
  (term.fuels?.some((listed) => listed === fuel) ?? true);

/** First ownership outranks a trim, which outranks a fuel, which outranks a model. */
const specificity = ({ firstOwner, trim, fuels, models }: FactoryTerm) =>
  [firstOwner, trim, fuels, models].reduce((rank: number, condition) => rank * 2 + Number(condition !== undefined), 0);

/** The row that holds for each kind, in the order of the kinds, once every question is answered. */
function bestByKind(terms: FactoryTerm[], answers: TermsAnswers): (FactoryTerm | undefined)[] {
  const fitting = terms.filter((term) => appliesTo(answers, term)).sort((a, b) => specificity(b) - specificity(a));
  return COVERAGE_KINDS.map((kind) => fitting.find((term) => term.kind === kind));
}

function waysToAnswer({ fuel, boughtNew, trim }: TermsAnswers, trims: string[]): TermsAnswers[] {
  const everyTrim = trim === null && trims.length > 0 ? trims : [trim];
  return (fuel === null ? FUELS : [fuel]).flatMap((fuel) =>
    (boughtNew === null ? [false, true] : [boughtNew]).flatMap((boughtNew) =>
      everyTrim.map((trim) => ({ fuel, boughtNew, trim })),
    ),
  );
}

/** What holds whichever row turns out to apply. No cover at all is the shortest term. */
function shortest(possible: (FactoryTerm | undefined)[]): TypicalTerms['terms'] {
  const rows = possible.filter((term) => term !== undefined);
  const [first] = rows;
  if (!first || rows.length < possible.length) return [];
  const months = Math.min(...rows.map((term) => term.months));
  const miles = Math.min(...rows.map((term) => term.miles ?? Infinity));
  const { label = null, note = null } =
    rows.find((term) => term.months === months && (term.miles ?? Infinity) === miles) ?? first;
  return [
    { kind: first.kind, label, months, distanceKm: miles === Infinity ? null : Math.floor(toKm(miles, 'mi')), note },
  ];
}

/** One model's terms, each at its shortest until the questions that could lengthen it are answered. */
export function resolveTerms(terms: FactoryTerm[], given: TermsAnswers): Omit<TypicalTerms, 'applied'> {
  const trims = [...new Set(terms.flatMap(({ trim }) => trim ?? []))];
  const answers = { ...given, trim: trims.find((trim) => trim === given.trim) ?? null };
  const outcomes = waysToAnswer(answers, trims).map((way) => ({ way, rows: bestByKind(terms, way) }));

  const questions = TERMS_QUESTIONS.filter((question) => {
    const limitsByRest = new Map<string, string>();
    return outcomes.some(({ way, rows }) => {
      const rest = JSON.stringify({ ...way, [question]: null });
      const limits = JSON.stringify(rows.map((term) => [term?.months, term?.miles]));
      const differs = (limitsByRest.get(rest) ?? limits) !== limits;
      limitsByRest.set(rest, limits);
      return differs;
    });
  });

  const resolved = COVERAGE_KINDS.flatMap((_kind, at) => shortest(outcomes.map(({ rows }) => rows[at])));
  return { terms: resolved, questions, trims, trim: answers.trim };
}
