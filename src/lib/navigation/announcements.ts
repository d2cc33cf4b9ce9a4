import { spellDistance } from '@darbak/core/arabic-numbers';
import type { Guidance } from './guidance';

/** The latest announcement. Stage -1 is the first mention of a maneuver that is still far away. */
export interface AnnouncedStage {
  instructionIndex: number;
  stage: number;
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
  announced: AnnouncedStage | null;
}

/** A stage begins at its lead time before the maneuver, but no later than at its distance. */
const STAGES = [
  { leadS: 60, minDistanceM: 800 },
  { leadS: 22, minDistanceM: 200 },
  { leadS: 7, minDistanceM: 60 },
];
const FINAL_STAGE = STAGES.length - 1;
/** About the time that a sentence takes. A stage is skipped when the next would begin before it has been spoken. */
const SENTENCE_DURATION_S = 4;
/** A maneuver that follows within this distance or time is spoken together with the one before it. */
const MAX_CHAINED_DISTANCE_M = 100;
const MAX_CHAINED_DELAY_S = 6;
/** A location, including the first, can lie this far beyond a turn that is still to be made. */
const MAX_POSITION_ERROR_M = 50;

function getStage(distanceM: number, speedMps: number): number {
  return STAGES.filter(({ leadS, minDistanceM }) => distanceM <= Math.max(minDistanceM, leadS * speedMps)).length - 1;
}

/** Returns what to say now, or null when the current stage of the next maneuver has been announced. */
export function getAnnouncement(
  { instructions, instructionOffsetsM }: Guidance,
  progress: Progress,
): Announcement | null {
  const { announced, offsetM } = progress;
  const speedMps = progress.speedMps ?? 0;
  const isDeparting = announced === null && offsetM <= MAX_POSITION_ERROR_M;
  const instructionIndex = isDeparting ? 1 : progress.instructionIndex;
  const distanceM = instructionOffsetsM[instructionIndex] - offsetM;
  if (distanceM < -MAX_POSITION_ERROR_M) return null;
  const stage = getStage(distanceM, speedMps);
  if (announced) {
    const isNew = instructionIndex !== announced.instructionIndex;
    const isLaterStage = instructionIndex === announced.instructionIndex && stage > announced.stage;
    const wouldBeInterrupted = getStage(distanceM - speedMps * SENTENCE_DURATION_S, speedMps) > stage;
    if (!(isNew || isLaterStage) || wouldBeInterrupted) return null;
  }

  const chainLengthM = Math.max(MAX_CHAINED_DISTANCE_M, MAX_CHAINED_DELAY_S * speedMps);
  const chainEndM = instructionOffsetsM[instructionIndex] + (stage === FINAL_STAGE ? chainLengthM : 0);
  let lastInstructionIndex = instructionIndex;
  while (instructionOffsetsM[lastInstructionIndex + 1] <= chainEndM) lastInstructionIndex++;

  const sentences = instructions.slice(instructionIndex, lastInstructionIndex + 1).map(({ spokenText }) => spokenText);
  if (stage < FINAL_STAGE) sentences[0] = `بعد ${spellDistance(distanceM)}، ${sentences[0]}`;
  if (isDeparting) sentences.unshift(instructions[0].spokenText);
  return {
    instructionIndex,
    stage,
    lastInstructionIndex,
    isUrgent: stage === FINAL_STAGE,
    text: sentences.join('، ثم '),
  };
}
