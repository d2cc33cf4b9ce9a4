import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { signOut } from '@/store/account/account';
import { usePreferences } from '@/store/settings/use-preferences';
import { showToast } from '@/store/ui/use-toast';
import { LogOut, UserRound, UserRoundX } from '../ui/icons';
import { Row } from '../ui/layout';
import { LinkRow, RowContent, RowGroup, SectionTitle } from '../ui/list';
import { DeleteAccountSheet } from './delete-account-sheet';
import { SessionNoticeBanner } from './session-notice-banner';

export function AccountSection(): ReactNode {
  const { t } = useTranslation();
  const email = usePreferences((state) => state.email);
  const [isDeleting, setIsDeleting] = useState(false);
  if (isDeleting && email === null) setIsDeleting(false);

  function endSession(): void {
    signOut();
    showToast(t('account.signedOut'));
  }

  return (
    <>
      <SessionNoticeBanner />
      {email === null ? (
        <RowGroup>
          <LinkRow
            icon={UserRound}
            tone="primary"
            title={t('settings.guestTitle')}
            subtitle={t('settings.guestBody')}
            onPress={() => router.push('/sign-in')}
          />
        </RowGroup>
      ) : (
        <>
          <SectionTitle title={t('account.section')} />
          <RowGroup>
            <Row>
              <RowContent icon={UserRound} tone="primary" title={email} />
            </Row>
            <LinkRow icon={LogOut} title={t('account.signOut')} onPress={endSession} />
            <LinkRow icon={UserRoundX} tone="danger" title={t('account.delete')} onPress={() => setIsDeleting(true)} />
          </RowGroup>
        </>
      )}
      <DeleteAccountSheet isOpen={isDeleting} onClose={() => setIsDeleting(false)} />
    </>
  );
}
