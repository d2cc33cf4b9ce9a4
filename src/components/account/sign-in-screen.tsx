import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useServices } from '@/hooks/use-services';
import { getAuthErrorCode, sendPasswordReset, startSession } from '@/store/account/account';
import { usePreferences } from '@/store/settings/use-preferences';
import { showToast } from '@/store/ui/use-toast';
import { Banner } from '../ui/banner';
import { Button, TextButton } from '../ui/button';
import { Chip } from '../ui/chip';
import { MailCheck } from '../ui/icons';
import { Card, Row } from '../ui/layout';
import { Page } from '../ui/page';
import { Text } from '../ui/text';
import { TextField } from '../ui/text-field';
import { LOGIN_SCHEMAS, type Login, type LoginMode } from './login-schema';
import { PasswordField } from './password-field';

export function SignInScreen(): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const isSignedIn = usePreferences((state) => state.userId !== null);
  const [mode, setMode] = useState<LoginMode>('signIn');
  const { control, handleSubmit, setFocus, clearErrors } = useForm({
    resolver: zodResolver(LOGIN_SCHEMAS[mode]),
    defaultValues: { email: '', password: '' },
  });
  const request = useMutation({
    mutationFn: ({ email, password }: Login) =>
      mode === 'reset' ? sendPasswordReset(services, email) : startSession(services, mode, email, password),
    // During onboarding, the toast would cover the next screen's buttons.
    onSuccess: () => mode !== 'reset' && usePreferences.getState().hasOnboarded && showToast(t('account.signedIn')),
  });
  const submitForm = (): Promise<void> =>
    handleSubmit((login) => {
      if (!request.isPending) request.mutate(login);
    })();

  useEffect(() => {
    if (!isSignedIn) return;
    if (usePreferences.getState().hasOnboarded) router.dismissTo('/settings');
    else router.replace('/location-permission');
  }, [isSignedIn]);

  function changeMode(newMode: LoginMode): void {
    setMode(newMode);
    clearErrors();
    request.reset();
  }

  return (
    <Page title={t(`account.titles.${mode}`)}>
      <Row>
        {(['signIn', 'register'] as const).map((value) => (
          <Chip
            key={value}
            label={t(`account.titles.${value}`)}
            isSelected={value === mode}
            onPress={() => changeMode(value)}
          />
        ))}
      </Row>
      <Card gap={14}>
        <Controller
          control={control}
          name="email"
          render={({ field, fieldState }) => (
            <TextField
              ref={field.ref}
              label={t('account.email')}
              value={field.value}
              error={fieldState.error?.message}
              keyboardType="email-address"
              autoCapitalize="none"
              autoCorrect={false}
              autoComplete="email"
              textContentType="username"
              returnKeyType={mode === 'reset' ? 'send' : 'next'}
              onChangeText={field.onChange}
              onSubmitEditing={mode === 'reset' ? submitForm : () => setFocus('password')}
            />
          )}
        />
        {mode !== 'reset' && (
          <Controller
            control={control}
            name="password"
            render={({ field, fieldState }) => (
              <PasswordField
                ref={field.ref}
                value={field.value}
                error={fieldState.error?.message}
                autoComplete={mode === 'register' ? 'new-password' : 'current-password'}
                onChangeText={field.onChange}
                onSubmitEditing={submitForm}
              />
            )}
          />
        )}
        {request.isError && <Banner tone="danger" message={t(`account.errors.${getAuthErrorCode(request.error)}`)} />}
        {request.isSuccess && mode === 'reset' && <Banner icon={MailCheck} message={t('account.resetSent')} />}
        <Button label={t(`account.submit.${mode}`)} isBusy={request.isPending} onPress={submitForm} />
      </Card>
      {mode === 'signIn' && <TextButton label={t('account.forgotPassword')} onPress={() => changeMode('reset')} />}
      <Text variant="muted" paddingHorizontal={4}>
        {t('account.benefit')}
      </Text>
    </Page>
  );
}
