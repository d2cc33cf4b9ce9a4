import { foldText } from '../text';

/** Words that introduce a short address or name its city, in the spelling of `foldText`. */
const LABEL_WORDS =
  /(?:ال)?(?:عنواني?|وطني|مختصر)|الرياض|جده|الدمام|مكه|المكرمه|المدينه|المنوره|\b(?:national|short|address|riyadh|jeddah|dammam|makkah|madinah)\b|[:,،.]/g;
/** With a space, the first letter must be the code of a covered region, so that "GATE 1234" stays text. */
const SHORT_ADDRESS = /^(?:[a-z]{4}|[rjmde][a-z]{3}[ -])\d{4}$/;
const ENDS_WITH_YEAR = /20[0-4]\d$/;

/** True when `line` is only the short form of a Saudi national address, such as RRRD2929. */
export function isShortAddress(line: string): boolean {
  const code = foldText(line).replace(LABEL_WORDS, '').trim();
  return SHORT_ADDRESS.test(code) && !ENDS_WITH_YEAR.test(code);
}
