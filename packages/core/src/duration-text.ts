import { selectPluralForm } from './plural';

/** The dual changes its ending after a preposition or a noun: «دقيقتان», but «بعد دقيقتين». */
type GrammaticalCase = 'nominative' | 'genitive';

interface TimeUnit extends Record<GrammaticalCase, string> {
  singular: string;
  plural: string;
}

const MINUTE: TimeUnit = { singular: 'دقيقة', nominative: 'دقيقتان', genitive: 'دقيقتين', plural: 'دقائق' };
const HOUR: TimeUnit = { singular: 'ساعة', nominative: 'ساعتان', genitive: 'ساعتين', plural: 'ساعات' };

function formatCount(count: number, unit: TimeUnit, grammaticalCase: GrammaticalCase): string {
  const { singular, plural } = unit;
  return selectPluralForm(count, {
    zero: '',
    one: singular,
    two: unit[grammaticalCase],
    few: `${count} ${plural}`,
    many: `${count} ${singular}`,
    other: `${count} ${singular}`,
  });
}

/** A duration is shown as at least one minute. */
export function toWholeMinutes(durationS: number): number {
  return Math.max(1, Math.round(durationS / 60));
}

export function formatDuration(durationS: number, grammaticalCase: GrammaticalCase = 'nominative'): string {
  const minutes = toWholeMinutes(durationS);
  const hourText = formatCount(Math.floor(minutes / 60), HOUR, grammaticalCase);
  const minuteText = formatCount(minutes % 60, MINUTE, grammaticalCase);
  return [hourText, minuteText].filter(Boolean).join(' و');
}
