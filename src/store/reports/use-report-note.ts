import { create } from 'zustand';

/** The note being typed. It survives closing the sheet and moving to the map, until the report is sent. */
export const useReportNote = create(() => ({ note: '' }));

export function setReportNote(note: string): void {
  useReportNote.setState({ note });
}
