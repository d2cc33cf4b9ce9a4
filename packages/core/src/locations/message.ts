import { chunk, partition } from 'es-toolkit';
import { getDistanceM, type LatLng } from '../geo';
import { foldText } from '../text';
import { findCoordinates } from './coordinates';
import { findLinkSpans, toUrl } from './link-syntax';
import { readLink } from './links';
import { getSearchText, splitMessage } from './message-text';
import { findPlusCodes } from './plus-codes';
import { maskSpans, normalizeSymbols, type Finding, type LocationProblem, type PointReading } from './reading';
import { isShortAddress } from './short-address';

interface MessageLocation extends PointReading {
  /** The other text of its line or block, or else the name in the link, or else ''. */
  note: string;
  /** The place's name in the link. */
  name?: string;
}

export interface UnreadLine {
  text: string;
  /** `no_location` is ordinary text. */
  reason: LocationProblem | 'no_location';
  /** The link that could not be read. */
  url?: string;
  /** Text by which the place may be found: the name in that link, or else the words around it. */
  label?: string;
}

export type RefusedLine = UnreadLine & { reason: LocationProblem };

/** Every line of a message that has text contributes to at least one of the lists. Both are in the message's order. */
export interface ParsedMessage {
  locations: MessageLocation[];
  unreadLines: UnreadLine[];
}

type Entry = MessageLocation | UnreadLine;

interface Line {
  text: string;
  findings: (Finding & { url?: string })[];
}

/** A link and the coordinates or plus code beside it differ by less than this when they denote one place. */
const MAX_DUPLICATE_DISTANCE_M = 12;
const LIST_NUMBER = /^\d{1,2} ?[.)-](?!\d)/;
/** What chat and map apps write beside every location. */
const CAPTION = /(?:^|: )(?:(?:my |live )?location|dropped pin|marked location|(?:ال)?موقع|(?:ال)?لوكيشن|دبوس مثبت)$/i;
/** A street or a district, in the spelling of `foldText`. */
const ADDRESS_WORD = /(?:^|[ ,،])(?:شارع|طريق|حي) \S|\S (?:st|street|rd|road|dist|district)\b/;
const OUTER_PUNCTUATION = /^[\s,،;:.|•*–-]+|[\s,،;:.|•*–-]{1,20}$/g;

function parseLine(text: string, origin: LatLng): Line {
  const line = normalizeSymbols(text);
  const links = findLinkSpans(line).map((span) => {
    const [url, normalizedUrl] = [text, line].map((source) => toUrl(source.slice(span.start, span.end)));
    return { ...readLink(normalizedUrl, origin), ...span, url };
  });
  const prose = maskSpans(line, links);
  const findings = [...links, ...findPlusCodes(prose, origin), ...findCoordinates(prose)];
  return { text, findings: findings.sort((first, second) => first.start - second.start || first.end - second.end) };
}

function isAmbiguous({ findings }: Line): boolean {
  return findings.some((finding) => 'problem' in finding && finding.problem === 'ambiguous_location');
}

function assumesCity({ findings }: Line): boolean {
  return findings.some((finding) => 'point' in finding && finding.caveat === 'assumedCity');
}

/** Returns the two lines as one if `next` has what `previous` lacks: its other coordinate, or its plus code's town. */
function joinContinuation(previous: Line, next: Line, origin: LatLng): Line | null {
  const isIncomplete = [isAmbiguous, assumesCity].find((hasGap) => hasGap(previous));
  const isSelfContained = next.findings.some((finding) => 'point' in finding || finding.url !== undefined);
  if (!isIncomplete || isSelfContained) return null;
  const joined = parseLine(`${previous.text} ${next.text}`, origin);
  return isIncomplete(joined) ? null : joined;
}

/** An empty line or a list number starts a new block. */
function parseBlocks(message: string, origin: LatLng): Line[][] {
  const blocks: Line[][] = [[]];
  for (const text of splitMessage(message)) {
    if (text === '' || LIST_NUMBER.test(normalizeSymbols(text))) blocks.push([]);
    if (text === '') continue;
    const lines = blocks[blocks.length - 1];
    const line = parseLine(text, origin);
    const joined = lines.length > 0 ? joinContinuation(lines[lines.length - 1], line, origin) : null;
    if (joined) lines[lines.length - 1] = joined;
    else lines.push(line);
  }
  return blocks.filter((lines) => lines.length > 0);
}

function removeListNumber(text: string): string {
  return text.slice(LIST_NUMBER.exec(normalizeSymbols(text))?.[0].length);
}

/** Returns the texts before, between and after the findings of `line`. */
function listGaps({ text, findings }: Line): string[] {
  const starts = [text.length - removeListNumber(text).length, ...findings.map(({ end }) => end)];
  return starts.map((start, index) =>
    text
      .slice(start, findings[index]?.start)
      .replace(/^[)\]>»"]|[([<«"]$/g, '')
      .replace(OUTER_PUNCTUATION, ''),
  );
}

/** Text between two findings describes the next one, unless the line starts with a finding. */
function listNotes(line: Line): string[] {
  const gaps = listGaps(line);
  if (gaps[0] === '') return gaps.slice(1);
  return [...gaps.slice(0, -2), gaps.slice(-2).join(' ').trim()];
}

function listEntries(line: Line): Entry[] {
  const { text, findings } = line;
  if (findings.length === 0) return [{ text, reason: isShortAddress(text) ? 'short_address' : 'no_location' }];
  const notes = listNotes(line).map((note) => note.replace(CAPTION, ''));
  return findings.map((finding, index) => {
    const { label, url } = finding;
    const note = notes[index];
    // A single word beside a link is too little to search for.
    const phrase = note.includes(' ') ? note : undefined;
    if ('problem' in finding) return { text, reason: finding.problem, url, label: label ?? phrase };
    const name = label?.replace(CAPTION, '') || undefined;
    return { point: finding.point, caveat: finding.caveat, note: note || name || '', name };
  });
}

function isLocation(entry: Entry): entry is MessageLocation {
  return 'point' in entry;
}

function isPlainText(entry: Entry): boolean {
  return !isLocation(entry) && entry.url === undefined && entry.reason !== 'ambiguous_location';
}

/** True for a location or an unreadable link that is alone on its line. */
function isBare(entry: Entry): boolean {
  return (isLocation(entry) ? entry.note : getSearchText(entry.text)) === '';
}

/** Merges each location into the previous one if it repeats it. Two notes at one point stay two locations. */
function removeRepeats(entries: Entry[]): Entry[] {
  let previous: MessageLocation | undefined;
  return entries.filter((entry) => {
    if (!isLocation(entry)) return true;
    const isSamePoint = previous && getDistanceM(previous.point, entry.point) <= MAX_DUPLICATE_DISTANCE_M;
    if (previous && isSamePoint && (previous.note === '' || entry.note === '' || previous.note === entry.note)) {
      previous.note ||= entry.note;
      return false;
    }
    previous = entry;
    return true;
  });
}

/** Joins the text of `entries` into the only one that is not plain text, or else into the first. */
function mergeEntries(entries: Entry[]): Entry {
  const main = entries.find((entry) => !isPlainText(entry)) ?? entries[0];
  const texts = entries.map((entry) => (isLocation(entry) ? entry.note : entry.text));
  if (!isLocation(main)) return { ...main, text: texts.join('، ') };
  const notes = texts.map((text) => removeListNumber(text).replace(OUTER_PUNCTUATION, '').replace(CAPTION, ''));
  return { ...main, note: notes.filter(Boolean).join('، ') };
}

/** A block with one location describes that location. So does each pair, where names and bare locations alternate. */
function mergeBlock(entries: Entry[]): Entry[] {
  if (entries.filter((entry) => !isPlainText(entry)).length <= 1) return [mergeEntries(entries)];
  const pairs = chunk(entries, 2);
  const isNamedPair = ([first, second]: Entry[]): boolean => first && second && isPlainText(first) && isBare(second);
  const isAlternating = pairs.every(isNamedPair) || pairs.every(([first, second]) => isNamedPair([second, first]));
  return isAlternating ? pairs.map(mergeEntries) : entries;
}

/** Reads every link, coordinate pair and plus code in `message`. `origin` locates a short plus code without a town. */
export function parseMessage(message: string, origin: LatLng): ParsedMessage {
  const blocks = parseBlocks(message, origin).map((lines) => removeRepeats(lines.flatMap(listEntries)));
  const hasLocation = blocks.some((entries) => entries.some(isLocation));
  const [locations, unreadLines] = partition(
    hasLocation ? removeRepeats(blocks.flatMap(mergeBlock)) : blocks.flat(),
    isLocation,
  );
  return { locations, unreadLines };
}

/**
 * Returns the line for which a message without locations is refused, or undefined when it should be searched as text.
 * A street address makes up for an unreadable link, and a short address beside other lines is part of a full address.
 */
export function findRefusedLine({ locations, unreadLines }: ParsedMessage): RefusedLine | undefined {
  if (locations.length > 0) return undefined;
  const firstText = unreadLines.find(({ reason }) => reason === 'no_location')?.text;
  const hasAddress = unreadLines.some(({ text }) => ADDRESS_WORD.test(foldText(getSearchText(text))));
  const line = unreadLines.find((candidate): candidate is RefusedLine => {
    if (candidate.reason === 'short_address') return firstText === undefined;
    return candidate.reason !== 'no_location' && !(candidate.url && hasAddress);
  });
  // Map apps put the place's name on the line above its link.
  return line && { ...line, label: line.label ?? firstText };
}
