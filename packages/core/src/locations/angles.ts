import { getMatchSpan, type Span } from './reading';

/** A number that may be a latitude or a longitude. */
export interface Angle extends Span {
  degrees: number;
  /** The value of one unit of the last written digit. */
  resolutionDeg: number;
}

/** A hyphen directly after a word or a number is a dash. After one of these characters it is a minus sign. */
const SIGN = String.raw`((?<![^\s,;(=:])-)?`;
const NUMBER_START = String.raw`${SIGN}(?<!\d|\d\.)`;
const NUMBER_END = String.raw`(?!\d|\.\d)`;
/** A comma is a decimal mark only before a minute or second symbol. Elsewhere it separates the two angles. */
const FRACTION = String.raw`(?:\.\d+|,\d+(?=['"]))`;

const DECIMAL_MINUTES = String.raw`(\d{1,2}${FRACTION})(?: ?')?`;
const SECONDS = String.raw`(?: ?' ?|[ :-])(\d{1,2}${FRACTION}?)${NUMBER_END}(?! ?°)(?: ?(?:"|''))?`;
const MINUTES = String.raw`${DECIMAL_MINUTES}|(\d{1,2})(?:${SECONDS}| ?')`;

/** Each pattern captures the sign, the degrees, and then any decimal minutes, whole minutes and seconds. */
const NOTATIONS = [
  String.raw`${NUMBER_START}(\d{1,3}\.\d+)${NUMBER_END}(?: ?°)?`,
  // Three digits after a comma are a thousands group.
  String.raw`${NUMBER_START}(\d{1,3},\d{4,})${NUMBER_END}(?: ?°)?`,
  String.raw`${NUMBER_START}(\d{2,3})(?: ?(?:°|deg) ?|[ :-])(?:${MINUTES})`,
].map((pattern) => new RegExp(pattern, 'g'));

const SUBDIVISION_COUNT = 60;

function parseNumber(text: string): number {
  return Number(text.replace(',', '.'));
}

/** Returns the value of one unit of the last digit of `numberText`. */
export function getResolution(numberText: string): number {
  const [, fractionDigits = ''] = numberText.split(/[.,]/);
  return 10 ** -fractionDigits.length;
}

function parseAngle(match: RegExpExecArray): Angle | null {
  const [, sign, degreesText, decimalMinutesText, wholeMinutesText, secondsText] = match;
  const fields = [degreesText, decimalMinutesText ?? wholeMinutesText, secondsText].filter(Boolean);
  const [degrees, minutes = 0, seconds = 0] = fields.map(parseNumber);
  if (minutes >= SUBDIVISION_COUNT || seconds > SUBDIVISION_COUNT) return null;

  const lastIndex = fields.length - 1;
  return {
    ...getMatchSpan(match),
    degrees: (sign ? -1 : 1) * (degrees + (minutes + seconds / SUBDIVISION_COUNT) / SUBDIVISION_COUNT),
    resolutionDeg: getResolution(fields[lastIndex]) / SUBDIVISION_COUNT ** lastIndex,
  };
}

/** Returns every two consecutive angles of one notation. The pairs can overlap. */
export function listAnglePairs(line: string): [Angle, Angle][] {
  return NOTATIONS.flatMap((notation) => {
    const angles = [...line.matchAll(notation)].flatMap((match) => parseAngle(match) ?? []);
    return angles.slice(1).map((angle, index): [Angle, Angle] => [angles[index], angle]);
  });
}
