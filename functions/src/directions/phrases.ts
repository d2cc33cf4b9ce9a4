import { spellOrdinal } from '@darbak/core/arabic-numbers';
import { SIDE_NOUNS } from '@darbak/core/arrival-text';
import type { Side } from '@darbak/core/maneuver';
import { hasArabicLetter, isolateBidi } from '@darbak/core/text';
import { compact } from 'es-toolkit';
import { isHighway, type Road } from '../dataset/road-graph';
import { getRoadName, getRouteNumberLabel, haveSameName } from './road-names';
import type { Step } from './step';

/** An Arabic voice cannot read Latin letters, so speech leaves out a name that the screen shows. */
export type Medium = 'screen' | 'speech';

const SIDE_ADVERBS: Record<Side, string> = { left: 'يسارًا', right: 'يمينًا' };
const UNNAMED_HIGHWAY = 'الطريق السريع';

const COMPASS_DIRECTIONS = [
  'شمالًا',
  'نحو الشمال الشرقي',
  'شرقًا',
  'نحو الجنوب الشرقي',
  'جنوبًا',
  'نحو الجنوب الغربي',
  'غربًا',
  'نحو الشمال الغربي',
];

function joinWords(...words: (string | null | undefined)[]): string {
  return compact(words).join(' ');
}

function getRoadLabel(road: Road, medium: Medium): string | null {
  const label = getRoadName(road)?.label;
  if (label && (medium === 'screen' || hasArabicLetter(label))) return isolateBidi(label);
  return getRouteNumberLabel(road) ?? (isHighway(road) ? UNNAMED_HIGHWAY : null);
}

function phraseAction({ type, modifier, exitNumber, roundaboutExit, target }: Step): string {
  const side = modifier && SIDE_NOUNS[modifier];
  const towardsSide = modifier && SIDE_ADVERBS[modifier];
  switch (type) {
    case 'slight-turn':
      return `انعطف قليلًا ${towardsSide}`;
    case 'turn':
      return `انعطف ${towardsSide}`;
    case 'sharp-turn':
      return `انعطف بحدّة ${towardsSide}`;
    case 'u-turn':
      return 'خذ يوتيرن';
    case 'fork':
      return `الزم ${side}`;
    case 'ramp':
      return `خذ ${side}`;
    case 'exit':
      return joinWords('خذ المخرج', exitNumber && isolateBidi(exitNumber), `على ${side}`);
    case 'service-road':
      return `ادخل طريق الخدمة على ${side}`;
    case 'main-road':
      return target?.isDirect ? `خذ ${side}` : `خذ ${side} إلى الطريق الرئيسي`;
    case 'merge':
      return 'ادخل';
    case 'roundabout':
      return roundaboutExit ? `عند الدوّار، خذ المخرج ${spellOrdinal(roundaboutExit)}` : 'ادخل الدوّار';
  }
}

export function phraseStep(step: Step, medium: Medium): string {
  const { type, target, signedDestination, laterSides = [] } = step;
  const action = [phraseAction(step), ...laterSides.map((side) => `الزم ${SIDE_NOUNS[side]}`)].join(' ثم ');
  if (signedDestination && hasArabicLetter(signedDestination)) {
    return `${action} باتجاه ${isolateBidi(signedDestination)}`;
  }
  const label = target && getRoadLabel(target.road, medium);
  if (type === 'u-turn') return joinWords(action, label && `في ${label}`);
  if (type === 'merge') return `${action} ${label ?? UNNAMED_HIGHWAY}`;
  if (!label) return action;
  if (!target.isDirect || type === 'service-road') return `${action} باتجاه ${label}`;
  if (!haveSameName(step.first.from, target.road)) return `${action} إلى ${label}`;
  if (type === 'fork') return `${action} للبقاء على ${label}`;
  return joinWords(action, 'إلى', label, type === 'main-road' ? 'الرئيسي' : null);
}

export function phraseDeparture(road: Road, bearingDeg: number, medium: Medium): string {
  const label = getRoadLabel(road, medium);
  const direction = COMPASS_DIRECTIONS[Math.round(bearingDeg / 45) % COMPASS_DIRECTIONS.length];
  return joinWords('انطلق', direction, label && `في ${label}`);
}

export function phraseStopDeparture(road: Road, isTurningBack: boolean, medium: Medium): string {
  const label = getRoadLabel(road, medium);
  return joinWords(isTurningBack ? 'ارجع بالاتجاه المعاكس' : 'واصل السير', label && `في ${label}`);
}
