import { View } from '@tamagui/core';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import type { FoundPreview } from '@/hooks/route/use-route-preview';
import { getKindCriteria, WHOLE_ROUTE, type AlongRouteKind } from '@/lib/along-route/search-requests';
import { parseSearchInput } from '@/lib/search/search-input';
import { Icon } from '../ui/icon';
import { MapPin, Search, TriangleAlert } from '../ui/icons';
import { Row } from '../ui/layout';
import { BareInput } from '../ui/text-field';
import { ChoiceList } from './choice-list';
import { KindBar } from './kind-bar';
import { StatusMessage } from './status-message';

interface ResultsProps {
  preview: FoundPreview;
  onAdded: () => void;
}

/** Longer than Search's delay, because each request searches the road graph. */
const DEBOUNCE_MS = 400;
/** Limits how far the field moves when the results change. */
const RESULTS_AREA_MIN_HEIGHT = 320;

function TextResults({ text, ...listProps }: ResultsProps & { text: string }): ReactNode {
  const { t } = useTranslation();
  const [debouncedText, setDebouncedText] = useState(text);
  useEffect(() => {
    const timer = setTimeout(() => setDebouncedText(text), DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [text]);

  const input = parseSearchInput(debouncedText, listProps.preview.trip.destination);
  if (input.type === 'tooLong') {
    return <StatusMessage icon={TriangleAlert} message={t('search.tooLongTitle', { max: input.maxLength })} />;
  }
  if (input.type !== 'text') return <StatusMessage icon={MapPin} message={t('alongRoute.statuses.location')} />;
  if (input.query === undefined) return <StatusMessage icon={Search} message={t('alongRoute.statuses.idle')} />;
  return <ChoiceList {...listProps} range={WHOLE_ROUTE} criteria={{ query: input.query }} />;
}

/** Opens on fuel. Typing deselects the kind, and selecting a kind clears the text. */
export function AlongRouteSearch(listProps: ResultsProps): ReactNode {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const [selectedKind, setSelectedKind] = useState<AlongRouteKind | null>('fuel');

  function typeText(newText: string): void {
    setText(newText);
    setSelectedKind(null);
  }

  function selectKind(kind: AlongRouteKind | null): void {
    Keyboard.dismiss();
    setText('');
    setSelectedKind(kind);
  }

  return (
    <>
      <Row backgroundColor="$surfaceMuted" borderRadius="$pill" paddingHorizontal={16}>
        <Icon icon={Search} color="textMuted" />
        <BareInput
          aria-label={t('alongRoute.field')}
          placeholder={t('alongRoute.placeholder')}
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="search"
          value={text}
          onChangeText={typeText}
        />
      </Row>
      <KindBar selectedKind={selectedKind} onSelectKind={selectKind} />
      <View minHeight={RESULTS_AREA_MIN_HEIGHT}>
        {selectedKind ? (
          <ChoiceList {...listProps} range={WHOLE_ROUTE} criteria={getKindCriteria(selectedKind)} />
        ) : (
          <TextResults {...listProps} text={text} />
        )}
      </View>
    </>
  );
}
