import { spellDistance } from '@darbak/core/arabic-numbers';
import type { Guidance } from './guidance';
import { findTunnel } from './tunnels';

/** The latest announcement. Stage -1 is the first mention of a maneuver that is still far away. */
export interface AnnouncedStage {
  instructionIndex: number;
  stage: number;
  /** The distance to the maneuver when it was spoken. */
  distanceM: number;
}

export interface Announcement extends AnnouncedStage {
  /** The last of the instructions that the text chains together. */
  lastInstructionIndex: number;
  /** True when the maneuver is due now. */
  isUrgent: boolean;
  text: string;
}

interface Progress {
  instructionIndex: number;
  offsetM: number;
  speedMps: number | null;
  isEstimated: boolean;
  announced: AnnouncedStage | null;
}

/** A stage begins at its lead time before the maneuver, but no later than at its distance. */
const STAGES = [
  { leadS: 60, minDistanceM: 800 },
  { leadS: 22, minDistanceM: 200 },
  { leadS: 7, minDistanceM: 60 },
];
const FINAL_STAGE = STAGES.length - 1;
/** Follows the final stage of a roundabout, in the last quarter of its ring. */
const RING_EXIT_STAGE = FINAL_STAGE + 1;
const MAX_RING_EXIT_LEAD_M = 30;
/** On a shorter ring, the exits lie closer together than a location's error. */
const MIN_RING_LENGTH_M = 60;
/** About the time that a sentence takes. A stage is skipped when the next would begin before it has been spoken. */
const SENTENCE_DURATION_S = 4;
/** An early stage is skipped unless it begins within this fraction of the distance that was last spoken. */
const MAX_REPEAT_DISTANCE_RATIO = 0.6;
/** A maneuver that follows within this distance or time is spoken together with the one before it. */
const MAX_CHAINED_DISTANCE_M = 100;
const MAX_CHAINED_DELAY_S = 6;
/** A location, including the first, can lie this far beyond a turn that is still to be made. */
const MAX_POSITION_ERROR_M = 50;

function getStageStartM(stage: number, speedMps: number): number {
  return Math.max(STAGES[stage].minDistanceM, STAGES[stage].leadS * speedMps);
}

function getStage(distanceM: number, speedMps: number): number {
  return STAGES.filter((_, stage) => distanceM <= getStageStartM(stage, speedMps)).length - 1;
}

function isNearRingExit(
  { instructions, instructionEndsM }: Guidance,
  { instructionIndex, offsetM }: Progress,
): boolean {
  const { type, lengthM = 0 } = instructions[instructionIndex];
  const leadM = Math.min(MAX_RING_EXIT_LEAD_M, lengthM / 4);
  const hasExit = type === 'roundabout' && instructionEndsM[instructionIndex] < instructionEndsM.at(-1)! - 1;
  return hasExit && lengthM >= MIN_RING_LENGTH_M && offsetM >= instructionEndsM[instructionIndex] - leadM;
}

function isDue({ instructions }: Guidance, next: AnnouncedStage, announced: AnnouncedStage, speedMps: number): boolean {
  const { instructionIndex, stage, distanceM } = next;
  const isRepeat = instructionIndex === announced.instructionIndex;
  if (isRepeat && stage <= announced.stage) return false;
  if (stage >= FINAL_STAGE) return true;
  const wouldBeInterrupted = getStage(distanceM - speedMps * SENTENCE_DURATION_S, speedMps) > stage;
  const isTooSoon = isRepeat && getStageStartM(stage, speedMps) > MAX_REPEAT_DISTANCE_RATIO * announced.distanceM;
  return !wouldBeInterrupted && !isTooSoon && instructions[instructionIndex].type !== 'merge';
}

/** True when the maneuver after `index` is in a tunnel, where no location will come to announce it. */
export function isFollowedInTunnel({ tunnels, instructionOffsetsM }: Guidance, index: number): boolean {
  const tunnel = findTunnel(tunnels, instructionOffsetsM[index]);
  return tunnel !== undefined && tunnel === findTunnel(tunnels, instructionOffsetsM[index + 1]);
}

/** Returns the index of the last instruction to be spoken together with the one at `index`. */
function findChainEndIndex(guidance: Guidance, index: number, { speedMps, isEstimated }: Progress): number {
  const chainLengthM = Math.max(MAX_CHAINED_DISTANCE_M, MAX_CHAINED_DELAY_S * (speedMps ?? 0));
  const chainEndM = guidance.instructionEndsM[index] + chainLengthM;
  let lastIndex = isEstimated && isFollowedInTunnel(guidance, index) ? index + 1 : index;
  while (guidance.instructionOffsetsM[lastIndex + 1] <= chainEndM) lastIndex++;
  return lastIndex;
}

/** Returns what to say now, or null when the current stage of the next maneuver has been announced. */
export function getAnnouncement(guidance: Guidance, progress: Progress): Announcement | null {
  const { instructions, instructionOffsetsM, instructionEndsM } = guidance;
  const { announced, offsetM } = progress;
  const speedMps = progress.speedMps ?? 0;
  const isDeparting = announced === null && offsetM <= MAX_POSITION_ERROR_M;
  const instructionIndex = isDeparting ? 1 : progress.instructionIndex;
  if (offsetM > instructionEndsM[instructionIndex] + MAX_POSITION_ERROR_M) return null;
  const distanceM = instructionOffsetsM[instructionIndex] - offsetM;
  const stage = !isDeparting && isNearRingExit(guidance, progress) ? RING_EXIT_STAGE : getStage(distanceM, speedMps);
  const next = { instructionIndex, stage, distanceM };
  if (announced && !isDue(guidance, next, announced, speedMps)) return null;

  const isUrgent = stage >= FINAL_STAGE;
  const lastInstructionIndex = isUrgent ? findChainEndIndex(guidance, instructionIndex, progress) : instructionIndex;
  const sentences = instructions.slice(instructionIndex, lastInstructionIndex + 1).map(({ spokenText }) => spokenText);
  if (stage === RING_EXIT_STAGE) sentences[0] = 'اخرج من الدوّار';
  if (!isUrgent) sentences[0] = `بعد ${spellDistance(distanceM)}، ${sentences[0]}`;
  if (isDeparting) sentences.unshift(instructions[0].spokenText);
  return { ...next, lastInstructionIndex, isUrgent, text: sentences.join('، ثم ') };
}
