import { findCity } from '../cities';
import { latLngSchema, type LatLng } from '../geo';
import { listAnglePairs, type Angle } from './angles';
import { maskSpans, type Finding, type PointReading, type Span } from './reading';

/** A hemisphere or a label, which assigns an angle to an axis. */
interface AxisMarker {
  axis: keyof LatLng;
  sign: 1 | -1;
  pattern: string;
}

interface Candidate extends Span {
  point: LatLng;
  resolutionDeg: number;
  hasMarkers: boolean;
}

const HEMISPHERES: AxisMarker[] = [
  { axis: 'lat', sign: 1, pattern: 'north|n|شمال[ًا]*|ش' },
  { axis: 'lat', sign: -1, pattern: 'south|s|جنوب[ًا]*|ج' },
  { axis: 'lng', sign: 1, pattern: 'east|e|شرق[ًا]*|ق' },
  { axis: 'lng', sign: -1, pattern: 'west|w|غرب[ًا]*|غ' },
];
const LABELS: AxisMarker[] = [
  { axis: 'lat', sign: 1, pattern: 'latitude|lat|y|و?(?:خط |دائرة )?(?:ال)?عرض' },
  { axis: 'lng', sign: 1, pattern: 'longitude|long|lon|lng|x|و?(?:خط )?(?:ال)?طول' },
];

function captureMarker(markers: AxisMarker[]): string {
  return `(?<![a-zء-ي])(${markers.map(({ pattern }) => pattern).join('|')})(?![a-zء-ي])`;
}

const [HEMISPHERE, LABEL] = [HEMISPHERES, LABELS].map(captureMarker);
const SEPARATOR = String.raw`(?:[ ,;/|&:="+-]|و(?= )){0,4}`;
const PREFIX = new RegExp(`(?:${LABEL}${SEPARATOR})?(?:${HEMISPHERE}[ :]{0,2})?$`, 'i');
const GAP = new RegExp(
  `^${SEPARATOR}(?:${HEMISPHERE}${SEPARATOR})?(?:${LABEL}${SEPARATOR}(?:${HEMISPHERE} ?)?)?$`,
  'i',
);
const SUFFIX = new RegExp(`^ ?${HEMISPHERE}`, 'i');
const MAX_PREFIX_LENGTH = 24;
const MARKERS = [...HEMISPHERES, ...LABELS].map((marker) => ({
  ...marker,
  regExp: new RegExp(`^(?:${marker.pattern})$`, 'i'),
}));

/** About 220 m, which admits three decimals. */
const MAX_PRECISE_RESOLUTION_DEG = 0.002;
/** Four decimals, which a price or a time never has. */
const MAX_UNMISTAKABLE_RESOLUTION_DEG = 0.0002;
/** A number with four decimals in the range of Saudi coordinates, or with minutes, or after an axis label. */
const UNPAIRED_COORDINATE =
  /(?<![\d.])[2-5]\d\.\d{4}|\d ?° ?\d{1,2}[.\d]* ?'|(?:\blat|\blo?ng?|itude|خط ال(?:عرض|طول))[ :=]{1,3}\d\d\.\d/i;
/** Precedes coordinates in the tail of a link that a space has broken, where their role is unknown. */
const LINK_SYNTAX = /\/@$|&\w+=$/;
const WORD = /[a-zء-ي]{2}/i;

function findMarker(text: string | undefined): AxisMarker | undefined {
  return text === undefined ? undefined : MARKERS.find(({ regExp }) => regExp.test(text));
}

/** Returns null unless `markerTexts` names both axes. */
function applyMarkers(angles: [Angle, Angle], markerTexts: (string | undefined)[]): LatLng | null {
  const [first, second] = markerTexts.map(findMarker);
  if (!first || !second || first.axis === second.axis) return null;
  const [firstDeg, secondDeg] = [first, second].map(({ sign }, index) =>
    sign < 0 ? -Math.abs(angles[index].degrees) : angles[index].degrees,
  );
  return first.axis === 'lat' ? { lat: firstDeg, lng: secondDeg } : { lat: secondDeg, lng: firstDeg };
}

/** Right-to-left text reverses pairs. No city's latitude is another's longitude, so at most one order is in a city. */
function orderUnmarkedAngles([first, second]: [Angle, Angle]): LatLng {
  const reversed = { lat: second.degrees, lng: first.degrees };
  return findCity(reversed) ? reversed : { lat: first.degrees, lng: second.degrees };
}

function createCandidate(line: string, angles: [Angle, Angle]): Candidate | null {
  const [first, second] = angles;
  const gap = GAP.exec(line.slice(first.end, second.start));
  const textBefore = line.slice(Math.max(0, first.start - MAX_PREFIX_LENGTH), first.start);
  if (!gap || LINK_SYNTAX.test(textBefore)) return null;

  const [prefix = '', firstLabel, leadingHemisphere] = PREFIX.exec(textBefore) ?? [];
  const [suffix = '', trailingHemisphere] = SUFFIX.exec(line.slice(second.end)) ?? [];
  const [, hemisphereBeforeLabel, secondLabel, hemisphereAfterLabel] = gap;
  const middleHemisphere = hemisphereBeforeLabel ?? hemisphereAfterLabel;
  // A hemisphere counts only with its partner: in «24.77, 46.73 غرب الرياض» the word belongs to the sentence.
  const suffixedPoint = applyMarkers(angles, [middleHemisphere, trailingHemisphere]);
  const markedPoint =
    suffixedPoint ??
    applyMarkers(angles, [leadingHemisphere, middleHemisphere]) ??
    applyMarkers(angles, [firstLabel, secondLabel]);
  if (!markedPoint && findMarker(middleHemisphere)?.sign === -1) return null;

  return {
    start: first.start - (markedPoint ? prefix.length : 0),
    end: second.end + (suffixedPoint ? suffix.length : 0),
    point: markedPoint ?? orderUnmarkedAngles(angles),
    resolutionDeg: Math.max(first.resolutionDeg, second.resolutionDeg),
    hasMarkers: markedPoint !== null,
  };
}

/** Among words, two unmarked numbers with one or two decimals are prices or times, unless a comma pairs them. */
function isPlausible({ point, resolutionDeg, hasMarkers, start, end }: Candidate, line: string): boolean {
  if (hasMarkers || resolutionDeg <= MAX_UNMISTAKABLE_RESOLUTION_DEG) return true;
  const isShortDecimal = resolutionDeg > MAX_PRECISE_RESOLUTION_DEG && !/[°,]/.test(line.slice(start, end));
  return findCity(point) !== null && !(isShortDecimal && WORD.test(line));
}

/** Among overlapping candidates the lowest rank wins, and then the leftmost. */
function getRank({ point, resolutionDeg }: Candidate): number {
  if (findCity(point) === null) return 2;
  return resolutionDeg > MAX_PRECISE_RESOLUTION_DEG ? 1 : 0;
}

/** Returns null for a point that is out of range, and for 0,0, which apps write in place of a missing position. */
export function createPointReading(point: LatLng, resolutionDeg: number): PointReading | null {
  if (!latLngSchema.safeParse(point).success || (point.lat === 0 && point.lng === 0)) return null;
  return resolutionDeg > MAX_PRECISE_RESOLUTION_DEG ? { point, caveat: 'lowPrecision' } : { point };
}

/** Finds the coordinate pairs of a normalized line. If a coordinate is left unpaired, the whole line is ambiguous. */
export function findCoordinates(line: string): Finding[] {
  const candidates = listAnglePairs(line)
    .flatMap((angles) => createCandidate(line, angles) ?? [])
    .filter((candidate) => isPlausible(candidate, line))
    .sort((first, second) => getRank(first) - getRank(second) || first.start - second.start);
  const findings: Finding[] = [];
  for (const { start, end, point, resolutionDeg } of candidates) {
    if (findings.some((other) => start < other.end && other.start < end)) continue;
    const reading = createPointReading(point, resolutionDeg);
    if (reading) findings.push({ ...reading, start, end });
  }
  const isAmbiguous = UNPAIRED_COORDINATE.test(maskSpans(line, findings));
  return isAmbiguous ? [{ problem: 'ambiguous_location', start: 0, end: 0 }] : findings;
}
