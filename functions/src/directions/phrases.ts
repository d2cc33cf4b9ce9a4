import { spellOrdinal } from '@darbak/core/arabic-numbers';
import { hasArabicLetter, isolateBidi } from '@darbak/core/text';
import { isHighway, type Road } from '../dataset/road-graph';
import type { Maneuver } from './classify-junction';
import type { Step } from './steps';

/** An Arabic voice cannot read Latin letters, so speech leaves out a name that the screen shows. */
export type Medium = 'screen' | 'speech';

const ACTIONS: Record<Maneuver, string> = {
  depart: 'انطلق',
  'turn-left': 'انعطف يسارًا',
  'turn-right': 'انعطف يمينًا',
  'slight-left': 'اتجه قليلًا نحو اليسار',
  'slight-right': 'اتجه قليلًا نحو اليمين',
  'sharp-left': 'انعطف بحدّة يسارًا',
  'sharp-right': 'انعطف بحدّة يمينًا',
  'fork-left': 'الزم اليسار عند التفرّع',
  'fork-right': 'الزم اليمين عند التفرّع',
  'ramp-left': 'اسلك الوصلة على اليسار',
  'ramp-right': 'اسلك الوصلة على اليمين',
  'exit-left': 'اسلك المخرج على اليسار',
  'exit-right': 'اسلك المخرج على اليمين',
  'service-road': 'اسلك طريق الخدمة على اليمين',
  merge: 'اندمج مع السير',
  roundabout: 'ادخل الدوّار',
  'u-turn': 'استدر للخلف',
  arrive: 'تصل إلى وجهتك',
  'arrive-left': 'تجد وجهتك على اليسار',
  'arrive-right': 'تجد وجهتك على اليمين',
};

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

const ROAD_WORD = /^(ال)?(شارع|طريق|جسر|كوبري|كبري|نفق|دائري|دوار|ميدان|جادة|ممر|مخرج|كورنيش|زقاق|خط)/;

function getRoadLabel(road: Road, medium: Medium): string | null {
  const { name, ref } = road;
  const roadWord = isHighway(road) ? 'طريق' : 'شارع';
  if (name && hasArabicLetter(name)) return isolateBidi(ROAD_WORD.test(name) ? name : `${roadWord} ${name}`);
  if (name && /^\d+$/.test(name)) return `${roadWord} ${name}`;
  if (name && medium === 'screen') return isolateBidi(name);
  if (ref && /^\d+$/.test(ref)) return `الطريق ${ref}`;
  return isHighway(road) ? 'الطريق السريع' : null;
}

function getAction({ maneuver, exitNumber, roundaboutExit }: Step): string {
  if (roundaboutExit) return `عند الدوّار، اسلك المخرج ${spellOrdinal(roundaboutExit)}`;
  if (exitNumber) return ACTIONS[maneuver].replace('المخرج', () => `المخرج ${isolateBidi(exitNumber)}`);
  return ACTIONS[maneuver];
}

export function phraseDeparture(road: Road, bearingDeg: number, medium: Medium): string {
  const action = `${ACTIONS.depart} ${COMPASS_DIRECTIONS[Math.round(bearingDeg / 45) % COMPASS_DIRECTIONS.length]}`;
  const label = getRoadLabel(road, medium);
  return label ? `${action} في ${label}` : action;
}

export function phraseArrival(maneuver: Maneuver, isFarFromRoad: boolean): string {
  return isFarFromRoad ? 'تصل إلى أقرب نقطة من وجهتك' : ACTIONS[maneuver];
}

export function phraseStep(step: Step, medium: Medium): string {
  const action = getAction(step);
  if (step.maneuver === 'service-road') return action;
  if (step.destination && hasArabicLetter(step.destination)) return `${action} باتجاه ${isolateBidi(step.destination)}`;
  const label = step.road.isRoundabout ? null : getRoadLabel(step.road, medium);
  if (!label) return action;
  return `${action} ${step.maneuver === 'merge' ? 'في' : 'إلى'} ${label}`;
}
