import { getDistanceM, type LatLng } from '../geo';
import { toPlainLine } from '../text';
import { findCoordinates } from './coordinates';
import { findLinkSpans, toUrl } from './link-syntax';
import { readLink } from './links';
import { findPlusCodes } from './plus-codes';
import { maskSpans, normalizeSymbols, type Finding, type LocationProblem, type PointReading } from './reading';
import { isShortAddress } from './short-address';

interface MessageLocation extends PointReading {
  /** The line's other text, or else the name in the link, or else ''. */
  note: string;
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

/** Every non-empty line of a message contributes to at least one of the lists. Both are in the message's order. */
export interface ParsedMessage {
  locations: MessageLocation[];
  unreadLines: UnreadLine[];
}

interface Line {
  text: string;
  findings: (Finding & { url?: string })[];
}

/** A link and the coordinates or plus code beside it differ by less than this when they denote one place. */
const MAX_DUPLICATE_DISTANCE_M = 12;
/** A chat export's timestamp, or a list's number. */
const LINE_PREFIX = /^(?:\[[^\]]{0,20}\d:\d\d[^\]]{0,20}\]|\d{1,2} ?[.)-](?!\d))/;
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

function parseLines(message: string, origin: LatLng): Line[] {
  const lines: Line[] = [];
  const texts = message.split(/[\n\r\u2028]/).map(toPlainLine);
  for (const text of texts.filter(Boolean)) {
    const line = parseLine(text, origin);
    const joined = lines.length > 0 ? joinContinuation(lines[lines.length - 1], line, origin) : null;
    if (joined) lines[lines.length - 1] = joined;
    else lines.push(line);
  }
  return lines;
}

/** Returns the texts before, between and after the findings of `line`. */
function listGaps({ text, findings }: Line): string[] {
  const prefixLength = LINE_PREFIX.exec(normalizeSymbols(text))?.[0].length ?? 0;
  const starts = [prefixLength, ...findings.map(({ end }) => end)];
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

/** Merges `location` into the previous one if it repeats it. Two notes at one point stay two locations. */
function addLocation(locations: MessageLocation[], location: MessageLocation): void {
  const previous = locations[locations.length - 1];
  const isSamePoint = previous && getDistanceM(previous.point, location.point) <= MAX_DUPLICATE_DISTANCE_M;
  const isRepeat = isSamePoint && (previous.note === '' || location.note === '' || previous.note === location.note);
  if (isRepeat) previous.note ||= location.note;
  else locations.push(location);
}

/** Reads every link, coordinate pair and plus code in `message`. `origin` locates a short plus code without a town. */
export function parseMessage(message: string, origin: LatLng): ParsedMessage {
  const locations: MessageLocation[] = [];
  const unreadLines: UnreadLine[] = [];
  for (const line of parseLines(message, origin)) {
    const { text, findings } = line;
    if (findings.length === 0) {
      unreadLines.push({ text, reason: isShortAddress(text) ? 'short_address' : 'no_location' });
    }
    const notes = listNotes(line);
    findings.forEach((finding, index) => {
      const { label, url } = finding;
      // A single word beside a link is usually a caption, such as «الموقع».
      const phrase = notes[index].includes(' ') ? notes[index] : undefined;
      if ('problem' in finding) unreadLines.push({ text, reason: finding.problem, url, label: label ?? phrase });
      else addLocation(locations, { point: finding.point, caveat: finding.caveat, note: notes[index] || label || '' });
    });
  }
  return { locations, unreadLines };
}

/**
 * Returns the line for which a message without locations is refused, or undefined when it should be searched as text.
 * A short address beside other lines is part of a full address.
 */
export function findRefusedLine({ locations, unreadLines }: ParsedMessage): RefusedLine | undefined {
  if (locations.length > 0) return undefined;
  const problemLines = unreadLines.filter((line): line is RefusedLine => line.reason !== 'no_location');
  const firstText = unreadLines.find(({ reason }) => reason === 'no_location')?.text;
  const line = problemLines.find(({ reason }) => reason !== 'short_address' || firstText === undefined);
  // Map apps put the place's name on the line above its link.
  return line && { ...line, label: line.label ?? firstText };
}
