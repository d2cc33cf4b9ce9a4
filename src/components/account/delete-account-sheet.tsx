import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useServices } from '@/hooks/use-services';
import { t } from '@/i18n';
import { ApiError } from '@/services/api-client';
import { deleteAccount, getAuthErrorCode } from '@/store/account/account';
import { dismissSessionNotice } from '@/store/account/use-session';
import { showToast } from '@/store/ui/use-toast';
import { Button } from '../ui/button';
import { Sheet, type SheetControl } from '../ui/sheet';
import { Text } from '../ui/text';
import { PasswordField } from './password-field';

interface PasswordFormProps {
  error: Error | null;
  isBusy: boolean;
  onSubmit: (password: string) => void;
}

function formatDeletionError(error: Error): string {
  if (error instanceof ApiError) return t('account.deletionUnconfirmed');
  const code = getAuthErrorCode(error);
  const reason = t(code === 'wrongCredentials' ? 'account.wrongPassword' : `account.errors.${code}`);
  return t('account.deletionFailed', { reason });
}

function PasswordForm({ error, isBusy, onSubmit }: PasswordFormProps): ReactNode {
  const [password, setPassword] = useState('');

  function submitPassword(): void {
    if (password !== '' && !isBusy) onSubmit(password);
  }

  return (
    <>
      <PasswordField
        value={password}
        error={error ? formatDeletionError(error) : undefined}
        onChangeText={setPassword}
        onSubmitEditing={submitPassword}
      />
      <Button
        label={t('account.deleteConfirm')}
        tone="danger"
        disabled={password === ''}
        isBusy={isBusy}
        onPress={submitPassword}
      />
    </>
  );
}

/** A deletion continues after the sheet is closed, and then reports its failure in a toast. */
export function DeleteAccountSheet({ isOpen, onClose }: SheetControl): ReactNode {
  const services = useServices();
  const deletion = useMutation({
    mutationFn: (password: string) => deleteAccount(services, password),
    onSuccess() {
      dismissSessionNotice();
      showToast(t('account.notices.accountDeleted'));
    },
    onError: (error) => !isOpen && showToast(formatDeletionError(error)),
  });

  function closeSheet(): void {
    if (deletion.isError) deletion.reset();
    onClose();
  }

  return (
    <Sheet isOpen={isOpen} title={t('account.delete')} onClose={closeSheet}>
      <Text variant="muted">{t('account.deleteBody')}</Text>
      <PasswordForm error={deletion.error} isBusy={deletion.isPending} onSubmit={deletion.mutate} />
    </Sheet>
  );
}
