import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../ui/button';
import { Eye, EyeOff } from '../ui/icons';
import { TextField, type TextFieldProps } from '../ui/text-field';

export function PasswordField(props: Omit<TextFieldProps, 'label'>): ReactNode {
  const { t } = useTranslation();
  const [isVisible, setIsVisible] = useState(false);
  const toggleLabel = t(isVisible ? 'account.hidePassword' : 'account.showPassword');
  return (
    <TextField
      label={t('account.password')}
      secureTextEntry={!isVisible}
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete="current-password"
      returnKeyType="go"
      accessory={
        <IconButton
          icon={isVisible ? EyeOff : Eye}
          color="textMuted"
          label={toggleLabel}
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...props}
    />
  );
}
