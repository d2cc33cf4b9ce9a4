import { toPlainLine } from '../text';
import { PLUS_CODE_PATTERN } from './plus-codes';
import { normalizeSymbols, type Span } from './reading';

/** The decoded parts of a URL. */
export interface Link {
  scheme: string;
  host: string;
  /** Empty segments are kept, because they stand for the missing ends of a directions link. */
  segments: string[];
  /** The non-empty parameters of the query and the fragment, by lower-case name. */
  parameters: Map<string, string>;
  fragment: string;
}

const SCHEME = String.raw`[a-z]{2,20}://|geo:(?! )|google\.navigation:`;
const BARE_HOST = String.raw`(?:[a-z0-9-]{1,30}\.){1,4}(?:com|org|net|app|apple|google|gl|ly|co|codes|me|sa)(?=[/?])`;
/** Consumes any character up to the start of another link, and the space of «?q=24.7, 46.7». */
const BODY = String.raw`(?:(?!(?<!=)https?://)[^\s<>]|(?<=[=:/]-?\d{1,3}\.\d{1,20},) (?=-?\d{1,3}\.\d))*`;
const LINK = new RegExp(`(?:https?://|(?<![a-z0-9.@-])(?:${SCHEME}|${BARE_HOST}))${BODY}`, 'gi');
const URL_PARTS = /^([a-z.]+):(?:\/\/([^/?#]*)\/?)?([^?#]*)(.*)$/i;
const SENTENCE_PUNCTUATION = `.,;:!?؟»"'*_]`;
const LEADING_PLUS_CODE = new RegExp(String.raw`^(?!\d+\+\d+\b)${PLUS_CODE_PATTERN}`, 'i');

/** Removes the end of `text` that belongs to the surrounding sentence. */
function trimSentence(text: string): string {
  let link = text.replace(/(\.\d{3,20})[.,:!؟]{0,20}[ء-ي][^/=&]*$/, '$1');
  const punctuation = link.includes('(') ? SENTENCE_PUNCTUATION : `${SENTENCE_PUNCTUATION})`;
  while (punctuation.includes(link[link.length - 1])) link = link.slice(0, -1);
  return link;
}

export function findLinkSpans(line: string): Span[] {
  return [...line.matchAll(LINK)].map(({ 0: text, index }) => ({
    start: index,
    end: index + trimSentence(text).length,
  }));
}

/** Returns `linkText` with a lower-case scheme, which is https when it has none. */
export function toUrl(linkText: string): string {
  const scheme = /^[a-z.]+:/i.exec(linkText)?.[0];
  return scheme ? scheme.toLowerCase() + linkText.slice(scheme.length) : `https://${linkText}`;
}

/** A truncated link can end inside a UTF-8 sequence, whose escapes are then dropped. */
function decodeEscapes(escapes: string): string {
  try {
    return decodeURIComponent(escapes);
  } catch {
    return ' ';
  }
}

/** A plus sign is a space, except in a plus code, where senders often leave it unescaped. */
function decodeComponent(component: string): string {
  const text = component
    .replace(LEADING_PLUS_CODE, (code) => encodeURIComponent(code))
    .replaceAll('+', ' ')
    .replace(/(?:%[0-9a-f]{2})+/gi, decodeEscapes);
  return normalizeSymbols(toPlainLine(text));
}

/** Unlike `URL`, this accepts malformed input and reads the parameters of `google.navigation:q=…` and of fragments. */
export function parseLink(url: string): Link {
  const [, scheme = '', host = '', path = '', query = ''] = URL_PARTS.exec(url.replaceAll('&amp;', '&')) ?? [];
  const parameters = new Map<string, string>();
  for (const pair of (scheme === 'google.navigation' ? path + query : query).split(/^\?|[&#]/)) {
    const [name, ...valueParts] = pair.split('=');
    const [key, value] = [name.toLowerCase(), valueParts.join('=')].map(decodeComponent);
    if (value !== '' && !parameters.has(key)) parameters.set(key, value);
  }
  const segments = path.replace(/\/$/, '').split('/').map(decodeComponent);
  return { scheme, host: host.toLowerCase(), segments, parameters, fragment: query.split('#')[1] ?? '' };
}

/** Returns the value of the first of `names` that `link` has. */
export function getParameter({ parameters }: Link, ...names: string[]): string | undefined {
  return names.map((name) => parameters.get(name)).find((value) => value !== undefined);
}
