import { MINUTE_MS } from '@darbak/core/time';
import { create } from 'zustand';
import { getElapsedMs, readClock, type Clock, type ClockReading } from '@/services/clock';

/** A note that has not been edited for this long describes another incident. */
const MAX_NOTE_AGE_MS = 10 * MINUTE_MS;

/** The note being typed. It survives closing the sheet and moving to the map. */
export const useReportNote = create<{ note: string; editedAt: ClockReading | null }>(() => ({
  note: '',
  editedAt: null,
}));

export function setReportNote(clock: Clock, note: string): void {
  useReportNote.setState({ note, editedAt: readClock(clock) });
}

/** Leaves the note as it is when it has been edited since it was `note`. */
export function clearReportNote(note: string): void {
  if (useReportNote.getState().note === note) useReportNote.setState(useReportNote.getInitialState());
}

export function clearExpiredReportNote(clock: Clock): void {
  const { note, editedAt } = useReportNote.getState();
  if (editedAt && getElapsedMs(clock, editedAt) > MAX_NOTE_AGE_MS) clearReportNote(note);
}
