import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { dismissSessionNotice, useSession } from '@/store/account/use-session';
import { Banner } from '../ui/banner';
import { UserRoundX } from '../ui/icons';

/** Says why the user has become a guest without signing out. It stays until it is dismissed or someone signs in. */
export function SessionNoticeBanner({ tone }: { tone?: 'surface' }): ReactNode {
  const { t } = useTranslation();
  const notice = useSession((state) => state.notice);
  if (!notice) return null;

  const signInAction = { label: t('account.submit.signIn'), onPress: () => router.push('/sign-in') };
  return (
    <Banner
      tone={tone}
      icon={UserRoundX}
      message={t(`account.notices.${notice}`)}
      action={notice === 'sessionEnded' ? signInAction : undefined}
      onDismiss={dismissSessionNotice}
    />
  );
}
