import { View } from '@tamagui/core';
import { difference } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useNavigation } from '@/store/navigation/use-navigation';
import { dismissStorageProblem, useStorageNotices } from '@/store/storage/use-storage-notices';
import { PAGE_PADDING } from '@/tamagui.config';
import { Banner } from '../ui/banner';
import { TriangleAlert } from '../ui/icons';

/** Floats over any screen until it is dismissed. It waits for the end of a trip, so that it never covers guidance. */
export function StorageNotice(): ReactNode {
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();
  const problem = useStorageNotices(({ problems, dismissedProblems }) => difference(problems, dismissedProblems).at(0));
  const isNavigating = useNavigation(({ trip }) => trip !== null);
  if (!problem || isNavigating) return null;

  const action = { label: t('common.ok'), onPress: () => dismissStorageProblem(problem) };
  return (
    <View position="absolute" top={top + 8} left={PAGE_PADDING} right={PAGE_PADDING}>
      <Banner tone="surface" icon={TriangleAlert} message={t(`common.storageProblems.${problem}`)} action={action} />
    </View>
  );
}
