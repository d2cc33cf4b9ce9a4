import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { dismissStorageProblem, getStorageProblem, useStorageNotices } from '@/store/storage/use-storage-notices';
import { Banner } from '../ui/banner';
import { TriangleAlert } from '../ui/icons';

export function StorageBanner(): ReactNode {
  const { t } = useTranslation();
  const problem = useStorageNotices(getStorageProblem);
  if (!problem) return null;
  return (
    <Banner
      tone="surface"
      icon={TriangleAlert}
      message={t(`common.storageProblems.${problem}`)}
      onDismiss={() => dismissStorageProblem(problem)}
    />
  );
}
