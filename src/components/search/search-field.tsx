import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import type { SearchForm } from '@/hooks/search/use-search-form';
import { useColors } from '@/hooks/ui/use-colors';
import { hasSharedText } from '@/store/search/use-shared-text';
import { FLOATING_SHADOW } from '@/tamagui.config';
import { IconButton } from '../ui/button';
import { Chip } from '../ui/chip';
import { X } from '../ui/icons';
import { Row } from '../ui/layout';
import { BackButton } from '../ui/page';
import { BareInput } from '../ui/text-field';

interface SearchFieldProps {
  form: SearchForm;
  placeholder: string;
  isBusy: boolean;
  isFloating: boolean;
}

export function SearchField({ form, placeholder, isBusy, isFloating }: SearchFieldProps): ReactNode {
  const { t } = useTranslation();
  const { accent } = useColors();
  const [isOpenedByShare] = useState(hasSharedText);
  return (
    <Row
      backgroundColor="$surface"
      borderRadius="$pill"
      boxShadow={isFloating ? FLOATING_SHADOW : undefined}
      minHeight={54}
      paddingInlineStart={6}
      paddingInlineEnd={9}
      gap={2}
    >
      <BackButton />
      <BareInput
        aria-label={t('search.field')}
        placeholder={placeholder}
        autoFocus={!isOpenedByShare}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        value={form.text.replaceAll('\n', ' ')}
        onChangeText={form.typeText}
        onFocus={() => form.setIsMapRequested(false)}
        onSubmitEditing={() => form.submitCriteria({})}
      />
      {isBusy && <ActivityIndicator aria-label={t('search.searching')} color={accent} />}
      {form.text === '' ? (
        <Chip label={t('search.paste')} icon={ClipboardPaste} tone="accent" onPress={form.pasteText} />
      ) : (
        <IconButton icon={X} color="textMuted" label={t('search.clear')} onPress={() => form.typeText('')} />
      )}
    </Row>
  );
}
