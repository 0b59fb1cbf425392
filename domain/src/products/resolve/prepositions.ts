import { hasClass, systemsOf } from '../../parts/catalog';
import { coreWords, familyOf, headOf } from '../../parts/names';
import { contextOfSystems } from './context';
import { areAll, type Finding, hasParts, isCauseOnly, lastItem, partsOf } from './findings';
import { meaningOf, namedMeaning } from './meaning';
import { qualify } from './qualifiers';
import type { Run } from './runs';
import type { SentenceReader } from './sentence-reader';

/** "Internal parts of" a system or a housing are its lubricated parts; those of any other part are that part. */
function readInternal(reader: SentenceReader, head: Finding, objects: Finding[]): Finding[] {
  for (const object of objects) object.parts = object.pieceOf ?? object.parts;
  const isContainer = ({ precision, parts }: Finding) =>
    precision !== 'named' || parts.every((part) => hasClass(part, 'housing'));
  const containers = objects.filter(isContainer);
  const systems = systemsOf(partsOf(containers));
  const { gearbox } = reader.context;
  const context = systems.length > 0 ? { ...contextOfSystems(systems), gearbox } : reader.context;
  if (containers.length === 0 && objects.length > 0) reader.remove([head]);
  else Object.assign(head, meaningOf(['internal'], context, head.side), { state: 'placed' });
  head.end = containers.at(-1)?.end ?? head.end;
  return objects.filter((object) => !isContainer(object));
}

/** "Gaskets for the listed parts" are those of every part before them, and may be any in the system. */
function extendToListed({ findings, context }: SentenceReader, seal: Finding): void {
  const sealsOf = (words: string[]) => namedMeaning([...words, headOf(seal.words)], context, seal.side);
  const own = findings
    .flatMap(({ words, side, conditional }) => (side === 'covered' && !conditional && sealsOf(words)) || [])
    .filter(({ precision }) => precision === 'named');
  seal.parts = [...seal.parts, ...own.flatMap(({ parts }) => parts)];
  seal.near = [...seal.near, ...(sealsOf([])?.parts ?? [])];
}

/** "Parts within the case", "seals of the engine", "repair of tires". */
export function readPrepositional(reader: SentenceReader, run: Run): void {
  const heads = reader.followsComma(run) ? [] : lastItem(reader.list);
  const head = heads.at(-1);
  const found = reader.phrases(run);
  const firstOther = found.findIndex(({ joined, precision }, at) => at > 0 && !joined && precision !== 'system');
  const objects = firstOther < 0 ? found : found.slice(0, firstOther);
  const rest = found.slice(objects.length);
  const span = { start: run.start, end: objects.at(-1)?.end ?? run.end };
  const isKind = (finding: Finding) => finding.precision !== 'system' && coreWords(finding.words).length === 1;
  const nouns = heads.filter((each) => isKind(each) && each.parts.length !== 1).map(({ words }) => headOf(words));

  if (/\bonly\W*$/i.test(reader.words(run))) return qualify(reader, run, false);
  if (run.side === 'covered' && /^(for|of|on)\b.*\b(listed|above|named|these)\b/i.test(reader.words(span))) {
    heads.filter((each) => areAll(each, 'seal', 'gasket')).forEach((seal) => extendToListed(reader, seal));
  }
  if (head && (head.words.includes('internal') || (run.link === 'within' && head.words.length === 0))) {
    return reader.add([...readInternal(reader, head, objects), ...rest], run);
  }
  if (!head || (head.words.length === 0 && head.causes.length === 0)) {
    if (head && objects.some(hasParts)) reader.remove([head]);
    return reader.add(found, run);
  }
  if (isCauseOnly(head)) {
    objects.forEach((object) => (object.start = head.start));
    reader.narrowByCause(objects, head.causes, { start: head.start, end: span.end });
    return reader.add([...objects.filter(({ state }) => state === 'placed'), ...rest], run);
  }
  if (nouns.some((noun) => familyOf(noun).length > 1) && objects.some(hasParts)) {
    reader.remove(heads.filter(isKind));
    return reader.add(reader.phrases(run, { ...reader.context, nouns }), run);
  }
  // "The pump in the transmission", "battery to starter cable"
  const [object] = objects;
  const whole =
    object && hasParts(object) && meaningOf([...object.words, ...coreWords(head.words)], reader.context, run.side);
  if (whole && whole.precision === 'named')
    Object.assign(head, whole, { state: 'placed', end: span.end, mentioned: [] });
  else if (object?.precision === 'named' && hasParts(object) && /^to\b(?! the)/i.test(reader.words(run))) {
    reader.remove([head]);
    return reader.add(found, run);
  } else if (!hasParts(head)) {
    // "Inspection of brakes" promises no brakes.
    const named = objects.filter(({ precision }) => run.side === 'covered' || precision !== 'system');
    const causes = [...head.causes, ...objects.flatMap((object) => object.causes)];
    Object.assign(head, { end: span.end, near: [...head.near, ...partsOf(named)], causes });
  } else if (objects.some((object) => isCauseOnly(object) || object.state === 'unplaced')) {
    if (!/listed|above|named/i.test(reader.words(span))) qualify(reader, span, false, 'aside');
  }
  reader.add(rest, run);
}
