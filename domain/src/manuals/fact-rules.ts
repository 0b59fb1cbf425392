import { FIGURES } from './amounts';
import type { FactKind } from './text';

export interface FactRule {
  figure: RegExp;
  /** What a table's row, label or heading must say for its figures to be this fact. */
  label: RegExp;
  /** What a sentence must say. Without it, only tables count. */
  sentence?: RegExp;
  /** Marks a row, label, heading or sentence as being about something else. */
  other: RegExp;
  /** For a manual that gives no figure: a sentence that says where on the vehicle to read it. */
  referral?: RegExp[];
  /** The fact must name each of these that the manual is about. */
  variants?: RegExp[];
}

const OTHER_PARTS =
  'cool|transm|transaxle|gear|axle|differential|transfer|brake|clutch|fork|steering|washer|refrigerant|compressor|chain|final drive|exhaust fluid|adblue';

const CONDITIONS =
  /\b(?:winter|snow|(?:cold|hot) (?:weather|climates?)|off.?road\w*|sand|racing|(?:race ?)?track (?:use|days?|driving|mode)|high.(?:speed|altitude)s?|heavy loads?|severe|(?:break|running).in)\b/i;
const TOWING = /\b(?:towing|trailers?|caravans?)\b/i;
const EVERYDAY = /\b(?:summer|all.season|normal)\b/i;

/** Whether a heading or clause limits its figures to a special situation. Towing is none for the towing limit. */
export const isSpecialSituation = (text: string, kind: FactKind): boolean =>
  (CONDITIONS.test(text) || (kind !== 'towing_limit' && TOWING.test(text))) && !EVERYDAY.test(text);

export const FACT_RULES: Record<FactKind, FactRule> = {
  tire_pressure: {
    figure: FIGURES.pressure,
    label: /\bt[iy]res? (?:air |inflation )?pressure|\binflation pressure/i,
    other:
      /monitor|sensor|TPMS|warning|example|maximum (?:\w+ ){0,3}pressure|sealant|repair|compressor|trailer t[iy]re|temperature|\b(?:oil|radiator)\b|fuel pressure/i,
    referral: [
      /\b(?:t[iy]re|inflation) pressures?\b/i,
      /\b(?:is|are|be) (?:listed|found|shown|given|located|indicated|specified)/i,
      /\b(?:door|pillar|flap)\b/i,
    ],
  },
  oil_grade: {
    figure: FIGURES.viscosity,
    label: /\b(?:engine|motor) oil|\boil (?:grade|viscosity|type)|recommended viscosity|viscosity (?:class|grade)/i,
    sentence: /^(?=.*\b(?:engine|motor) oil)(?=.*\b(?:use|recommend\w*)\b)/i,
    other: new RegExp(
      `${OTHER_PARTS}|alternative|extremely cold|example|symbol|not available|capacit|filter|\\bfuel (?:sel|type|tank)`,
      'i',
    ),
  },
  oil_capacity: {
    figure: FIGURES.volume,
    label:
      /^\W*(?:engine|motor) oil\b(?! (?:level|consumption|grade|selection))|\boil (?:capacit|quantit|change quantit)/i,
    other: new RegExp(`${OTHER_PARTS}|\\bfuel\\b|\\btank|consumption|\\badd|top(?:ping)?.up|between|\\blevel`, 'i'),
  },
  fuel: {
    figure: new RegExp(`${FIGURES.octane.source}|\\bEN ?(?:590|228)|[Uu]ltra.[Ll]ow.[Ss]ul|quality diesel fuel`),
    label: /\bfuel\b|\boctane|\bgasoline|\bpetrol/i,
    sentence: /\b(?:use|using|select|operates on|designed|recommend\w*|requires?|conform\w*)\b/i,
    other:
      /\bbelow|\blower|less than|not available|emergency|gasohol|additive|\bknock|\btank|filter|\boil\b|bio.?diesel|cold|winter|exhaust fluid/i,
    variants: [/diesel/i, /petrol\b|gasoline|unleaded|octane|\bRON\b/i],
  },
  wheel_nut_torque: {
    figure: FIGURES.torque,
    label: /\b(?:wheel|lug) (?:lug )?(?:nut|bolt)/i,
    sentence: /^(?=.*\b(?:wheel|lug) (?:nut|bolt))(?=.*\b(?:torque|tighten))/i,
    other: /carrier|steering wheel|fifth wheel|flywheel|\bplug|filter|center ?lock|central bolt/i,
  },
  towing_limit: {
    figure: FIGURES.weight,
    label:
      /\btrailer weight rating|\bmax\w*\.? (?:gross |loaded |braked )?(?:trailer|tow\w*) (?:weight|load|mass)|\btowing capacit|\b(?:un)?braked trailer/i,
    other:
      /hitch|tongue|nose|drawbar|\bball|example|\baxle (?:weight|load)|\broof|curb|kerb|^max\w* (?:car|vehicle) and trailer|^gross (?:comb|train)/i,
  },
  key_battery: {
    figure: FIGURES.coinCell,
    label: /\bbatter(?:y|ies)\b/i,
    sentence: /\b(?:batter(?:y|ies)|cell)\b/i,
    other: /headphone|entertainment|\bDVD|heater|heating|t[iy]re|garage/i,
  },
};
