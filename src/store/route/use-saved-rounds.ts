import { isEqual } from 'es-toolkit';
import { z } from 'zod';
import { tripPlacesSchema, type TripPlaces } from '@/lib/route/trip-draft';
import { listWaypoints } from '@/lib/route/waypoints';
import { createPersistedStore } from '../storage/persistence';
import { createListSchema } from '../storage/record-format';

/** A day's work can leave several: the round, its second part and its skipped stops. */
const MAX_SAVED_ROUNDS = 30;

const savedRoundSchema = tripPlacesSchema.extend({
  roundId: z.int(),
  /** When Route Preview first showed it. */
  plannedAtMs: z.number().optional(),
});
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

function findRound(roundId: number): SavedRound | undefined {
  return useSavedRounds.getState().rounds.find((round) => round.roundId === roundId);
}

function listOtherRounds(roundId: number): SavedRound[] {
  return useSavedRounds.getState().rounds.filter((round) => round.roundId !== roundId);
}

/** Returns the id of the saved round that has the stops of `trip`, in the same order. */
export function findEqualRoundId(trip: TripPlaces): number | undefined {
  const listParts = (places: TripPlaces): unknown[] => [listWaypoints(places), places.extraStops ?? []];
  return useSavedRounds.getState().rounds.find((round) => isEqual(listParts(round), listParts(trip)))?.roundId;
}

export function saveRound(round: SavedRound): void {
  const plannedAtMs = findRound(round.roundId)?.plannedAtMs ?? round.plannedAtMs;
  const rounds = [savedRoundSchema.parse({ ...round, plannedAtMs }), ...listOtherRounds(round.roundId)];
  useSavedRounds.setState({ rounds: rounds.slice(0, MAX_SAVED_ROUNDS) });
}

/** Has no effect on a round that has a date. */
export function setRoundDate(roundId: number, nowMs: number): void {
  const round = findRound(roundId);
  if (round && round.plannedAtMs === undefined) saveRound({ ...round, plannedAtMs: nowMs });
}

export function deleteRound(roundId: number): void {
  useSavedRounds.setState({ rounds: listOtherRounds(roundId) });
}
