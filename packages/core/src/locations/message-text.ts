import { toPlainLine } from '../text';
import { findLinkSpans } from './link-syntax';
import { maskSpans, normalizeSymbols } from './reading';

const LINE_END = /\r\n|[\n\r\u0085\u2028\u2029]/;
const INVISIBLE_SEPARATORS = /[\u00ad\u200b\u2060]/g;
/** A chat export's timestamp, in brackets on iOS and before a dash on Android. The group is the sender. */
const CHAT_PREFIX =
  /^(?:\[[^\]]{0,20}\d:\d\d[^\]]{0,20}\]|\d[\d/.-]{4,9},? \d{1,2}[:.]\d\d[^\d-]{0,6} -) ?([^:/]{1,40}: )?/;

interface ChatLine {
  /** Includes its colon. Empty outside a chat export. */
  sender: string;
  text: string;
}

function listChatLines(message: string): ChatLine[] {
  return message.split(LINE_END).map((rawLine) => {
    const line = toPlainLine(rawLine.replace(INVISIBLE_SEPARATORS, ''));
    const [prefix = '', sender = ''] = CHAT_PREFIX.exec(normalizeSymbols(line)) ?? [];
    return { sender: line.slice(prefix.length - sender.length, prefix.length), text: line.slice(prefix.length) };
  });
}

/** Returns the lines of `message`, empty ones included, without a chat's timestamps or its only, repeated sender. */
export function splitMessage(message: string): string[] {
  const lines = listChatLines(message);
  const senders = lines.map(({ sender }) => sender).filter(Boolean);
  const isSenderRepeated = senders.length > 1 && new Set(senders).size === 1;
  return lines.map(({ sender, text }) => (isSenderRepeated ? text : sender + text));
}

function removeLinks(line: string): string {
  return toPlainLine(maskSpans(line, findLinkSpans(normalizeSymbols(line))));
}

/** Returns `message` as one line for a text search, without links, timestamps and senders. */
export function getSearchText(message: string): string {
  return listChatLines(message)
    .map(({ text }) => removeLinks(text))
    .filter(Boolean)
    .join('، ');
}
