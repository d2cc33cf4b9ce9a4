import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '@/hooks/use-services';
import { deleteAccount, getAuthErrorCode, signOut } from '@/store/account/account';
import { usePreferences } from '@/store/settings/use-preferences';
import { showToast } from '@/store/ui/use-toast';
import { Button } from '../ui/button';
import { LogOut, UserRound, UserRoundX } from '../ui/icons';
import { Row } from '../ui/layout';
import { LinkRow, RowContent, RowGroup, SectionTitle } from '../ui/list';
import { Sheet } from '../ui/sheet';
import { Text } from '../ui/text';
import { PasswordField } from './password-field';

function DeleteAccountForm({ onDeleted }: { onDeleted: () => void }): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const [password, setPassword] = useState('');
  const deletion = useMutation({ mutationFn: () => deleteAccount(services, password), onSuccess: onDeleted });
  return (
    <>
      <Text variant="muted">{t('account.deleteBody')}</Text>
      <PasswordField
        value={password}
        error={deletion.isError ? t(`account.errors.${getAuthErrorCode(deletion.error)}`) : undefined}
        onChangeText={setPassword}
      />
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

  function endSession(): void {
    signOut();
    showToast(t('account.signedOut'));
  }

  function confirmDeletion(): void {
    setIsDeleting(false);
    showToast(t('account.deleted'));
  }

  return (
    <>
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
