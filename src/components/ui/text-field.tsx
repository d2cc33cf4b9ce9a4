import { View } from '@tamagui/core';
import type { ReactNode, Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { useColors } from '@/hooks/ui/use-colors';
import { Row } from './layout';
import { Text } from './text';

type InputProps = TextInputProps & { ref?: Ref<TextInput> };

export interface TextFieldProps extends InputProps {
  label: string;
  hint?: string;
  error?: string;
  accessory?: ReactNode;
}

export function BareInput(props: InputProps): ReactNode {
  const { accent, text, textMuted } = useColors();
  return (
    <TextInput
      placeholderTextColor={textMuted}
      cursorColor={accent}
      style={{
        flex: 1,
        minWidth: 0,
        minHeight: 48,
        color: text,
        fontFamily: 'IBMPlexSansArabic_400Regular',
        fontSize: 16,
        textAlign: 'right',
      }}
      {...props}
    />
  );
}

export function TextField({ label, hint, error, accessory, ...inputProps }: TextFieldProps): ReactNode {
  return (
    <View gap={4}>
      <Row justifyContent="space-between">
        <Text variant="label">{label}</Text>
        <Text variant="caption">{hint}</Text>
      </Row>
      <Row
        backgroundColor="$surfaceMuted"
        borderRadius="$control"
        borderWidth={1}
        borderColor={error ? '$danger' : '$border'}
        paddingHorizontal={14}
      >
        <BareInput aria-label={label} {...inputProps} />
        {accessory}
      </Row>
      {error !== undefined && <FieldError message={error} />}
    </View>
  );
}

export function FieldError({ message }: { message: string }): ReactNode {
  return (
    <Text role="alert" variant="caption" color="$danger">
      {message}
    </Text>
  );
}
