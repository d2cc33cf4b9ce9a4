import { create } from 'zustand';

export type StorageProblem = 'writeFailed' | 'newerVersion';

type StorageNotices = Record<'problems' | 'dismissedProblems', StorageProblem[]>;

/** The storage problems that have occurred in this process, and those that the user has dismissed. */
export const useStorageNotices = create<StorageNotices>(() => ({ problems: [], dismissedProblems: [] }));

export function getStorageProblem({ problems, dismissedProblems }: StorageNotices): StorageProblem | undefined {
  return problems.find((problem) => !dismissedProblems.includes(problem));
}

export function reportStorageProblem(problem: StorageProblem): void {
  const { problems } = useStorageNotices.getState();
  if (!problems.includes(problem)) useStorageNotices.setState({ problems: [...problems, problem] });
}

export function dismissStorageProblem(problem: StorageProblem): void {
  useStorageNotices.setState(({ dismissedProblems }) => ({ dismissedProblems: [...dismissedProblems, problem] }));
}
