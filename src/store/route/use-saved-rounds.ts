import { z } from 'zod';
import { tripPlacesSchema } from '@/lib/route/trip-draft';
import { createPersistedStore } from '../storage/persistence';
import { createListSchema } from '../storage/record-format';

const MAX_SAVED_ROUNDS = 5;

const savedRoundSchema = tripPlacesSchema.extend({ roundId: z.int() });
export type SavedRound = z.infer<typeof savedRoundSchema>;

/** The trips with stops that the user put together, the most recently edited first. */
export const useSavedRounds = createPersistedStore('saved-rounds', {
  schemas: { rounds: createListSchema(savedRoundSchema), nextRoundId: z.int() },
  initialState: { rounds: [], nextRoundId: 1 },
});

export function createRoundId(): number {
  const { nextRoundId } = useSavedRounds.getState();
  useSavedRounds.setState({ nextRoundId: nextRoundId + 1 });
  return nextRoundId;
}

function listOtherRounds(roundId: number): SavedRound[] {
  return useSavedRounds.getState().rounds.filter((round) => round.roundId !== roundId);
}

export function saveRound(round: SavedRound): void {
  const rounds = [savedRoundSchema.parse(round), ...listOtherRounds(round.roundId)];
  useSavedRounds.setState({ rounds: rounds.slice(0, MAX_SAVED_ROUNDS) });
}

export function deleteRound(roundId: number): void {
  useSavedRounds.setState({ rounds: listOtherRounds(roundId) });
}
