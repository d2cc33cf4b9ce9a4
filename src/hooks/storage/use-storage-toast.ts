import { usePathname } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { t } from '@/i18n';
import { getStorageProblem, useStorageNotices, type StorageProblem } from '@/store/storage/use-storage-notices';
import { showToast } from '@/store/ui/use-toast';

/** The Map has `StorageBanner`, and guidance is never interrupted. */
const SILENT_PATHNAMES = ['/', '/navigation'];

/** Announces a storage problem on the screen where it first occurs. */
export function useStorageToast(): void {
  const pathname = usePathname();
  const problem = useStorageNotices(getStorageProblem);
  const announceProblem = useEffectEvent((newProblem: StorageProblem) => {
    if (!SILENT_PATHNAMES.includes(pathname)) showToast(t(`common.storageProblems.${newProblem}`));
  });
  useEffect(() => {
    if (problem) announceProblem(problem);
  }, [problem]);
}
