import type { RefusedLine } from '@darbak/core/locations/message';
import { isolateBidi } from '@darbak/core/text';
import { View } from '@tamagui/core';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import ExternalLink from 'lucide-react-native/icons/external-link';
import Link from 'lucide-react-native/icons/link';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { usePlaceSharing } from '@/hooks/search/use-place-sharing';
import type { SearchForm } from '@/hooks/search/use-search-form';
import { isWebUrl } from '@/lib/search/incoming-urls';
import type { SearchInput } from '@/lib/search/search-input';
import { Badge } from '../ui/badge';
import { Button } from '../ui/button';
import { EmptyState } from '../ui/empty-state';
import { IconBadge } from '../ui/icon';
import { MapPinOff, Search, SearchX } from '../ui/icons';
import { Card, Row } from '../ui/layout';
import { LinkRow, RowGroup } from '../ui/list';
import { useContentStyle } from '../ui/page';
import { Text } from '../ui/text';

interface InputRefusalProps {
  form: SearchForm;
  input: Extract<SearchInput, { type: 'refused' | 'tooLong' }>;
}

/** Explains how to get coordinates out of a link that has none, or else why the line cannot be read. */
function LineRefusal({ form, line: { reason, url = '', label } }: { form: SearchForm; line: RefusedLine }): ReactNode {
  const { t } = useTranslation();
  const { openLink } = usePlaceSharing();
  const title = t(`search.problems.${reason}.title`);
  if (!isWebUrl(url)) return <EmptyState icon={MapPinOff} title={title} body={t(`search.problems.${reason}.body`)} />;
  return (
    <>
      <Card gap={12}>
        <Row gap={12}>
          <IconBadge icon={Link} />
          <Text variant="subtitle">{title}</Text>
        </Row>
        {t('search.linkSteps', { returnObjects: true }).map((step, index) => (
          <Row key={step} gap={12} alignItems="flex-start">
            <View minWidth={40} alignItems="center">
              <Badge label={String(index + 1)} tone="neutral" />
            </View>
            <Text>{step}</Text>
          </Row>
        ))}
        <Row marginTop={4}>
          <Button flex={1} icon={ExternalLink} label={t('search.openLink')} onPress={() => openLink(url)} />
          <Button tone="accent" icon={ClipboardPaste} label={t('search.paste')} onPress={form.pasteText} />
        </Row>
      </Card>
      {label !== undefined && (
        <RowGroup>
          <LinkRow
            icon={Search}
            title={t('search.searchFor', { name: isolateBidi(label) })}
            onPress={() => form.submitCriteria({ text: label })}
          />
        </RowGroup>
      )}
    </>
  );
}

export function InputRefusal({ form, input }: InputRefusalProps): ReactNode {
  const { t } = useTranslation();
  const contentStyle = useContentStyle();
  return (
    <ScrollView
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ ...contentStyle, gap: 8 }}
    >
      {input.type === 'refused' ? (
        <LineRefusal form={form} line={input.line} />
      ) : (
        <EmptyState
          icon={SearchX}
          title={t('search.tooLongTitle', { max: input.maxLength })}
          body={t('search.tooLongBody')}
        />
      )}
    </ScrollView>
  );
}
