import { create } from 'zustand';

export type StorageProblem = 'writeFailed' | 'newerVersion';

/** The storage problems that this process has met, and those that the user has acknowledged. */
export const useStorageNotices = create<Record<'problems' | 'dismissedProblems', StorageProblem[]>>(() => ({
  problems: [],
  dismissedProblems: [],
}));

export function reportStorageProblem(problem: StorageProblem): void {
  const { problems } = useStorageNotices.getState();
  if (!problems.includes(problem)) useStorageNotices.setState({ problems: [...problems, problem] });
}

export function dismissStorageProblem(problem: StorageProblem): void {
  useStorageNotices.setState(({ dismissedProblems }) => ({ dismissedProblems: [...dismissedProblems, problem] }));
}
