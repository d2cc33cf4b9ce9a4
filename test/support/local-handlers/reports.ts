import { createReport } from '../fixtures';
import type { LocalApi, LocalHandlers } from '../local-api';

export function createReportHandlers(_api: LocalApi): LocalHandlers {
  return {
    submitReport: (draft) => createReport({ ...draft, note: draft.note ?? null }),
    submitReportVote: () => ({}),
    deleteReport: () => ({}),
    deleteAccount: () => ({}),
  };
}
