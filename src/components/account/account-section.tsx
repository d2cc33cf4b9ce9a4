import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '@/hooks/use-services';
import { ApiError } from '@/services/api-client';
import { deleteAccount, getAuthErrorCode, signOut } from '@/store/account/account';
import { dismissSessionNotice } from '@/store/account/use-session';
import { usePreferences } from '@/store/settings/use-preferences';
import { showToast } from '@/store/ui/use-toast';
import { Button } from '../ui/button';
import { LogOut, UserRound, UserRoundX } from '../ui/icons';
import { Row } from '../ui/layout';
import { LinkRow, RowContent, RowGroup, SectionTitle } from '../ui/list';
import { Sheet } from '../ui/sheet';
import { Text } from '../ui/text';
import { PasswordField } from './password-field';
import { SessionNoticeBanner } from './session-notice-banner';

function DeleteAccountForm({ onDeleted }: { onDeleted: () => void }): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const [password, setPassword] = useState('');
  const deletion = useMutation({ mutationFn: () => deleteAccount(services, password), onSuccess: onDeleted });
  const errorMessage =
    deletion.error instanceof ApiError
      ? t('account.deletionUnconfirmed')
      : t(`account.errors.${getAuthErrorCode(deletion.error)}`);
  return (
    <>
      <Text variant="muted">{t('account.deleteBody')}</Text>
      <PasswordField value={password} error={deletion.isError ? errorMessage : undefined} onChangeText={setPassword} />
      <Button
        label={t('account.deleteConfirm')}
        tone="danger"
        disabled={password === ''}
        isBusy={deletion.isPending}
        onPress={() => deletion.mutate()}
      />
    </>
  );
}

export function AccountSection(): ReactNode {
  const { t } = useTranslation();
  const email = usePreferences((state) => state.email);
  const [isDeleting, setIsDeleting] = useState(false);
  if (isDeleting && email === null) setIsDeleting(false);

  function endSession(): void {
    signOut();
    showToast(t('account.signedOut'));
  }

  function confirmDeletion(): void {
    dismissSessionNotice();
    showToast(t('account.notices.accountDeleted'));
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
      <Sheet isOpen={isDeleting} title={t('account.delete')} onClose={() => setIsDeleting(false)}>
        <DeleteAccountForm onDeleted={confirmDeletion} />
      </Sheet>
    </>
  );
}
