import { CITIES } from '@darbak/core/cities';
import { View } from '@tamagui/core';
import { range } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import type { SearchForm } from '@/hooks/search/use-search-form';
import type { SearchOutcome } from '@/hooks/search/use-search-outcome';
import { useColors } from '@/hooks/ui/use-colors';
import { TypedRoleInvitation } from '../commute/search-shortcuts';
import { StopsOffer } from '../route/stops-offer';
import { Banner } from '../ui/banner';
import { Button } from '../ui/button';
import { EmptyState } from '../ui/empty-state';
import { MapIcon, Search, SearchX, WifiOff } from '../ui/icons';
import { Card } from '../ui/layout';
import type { Action } from '../ui/touchable';
import { UnreadLineCard } from './unread-line-card';

function PlaceholderRows({ rowCount }: { rowCount: number }): ReactNode {
  const { t } = useTranslation();
  const { accent } = useColors();
  return (
    <View role="progressbar" aria-label={t('search.searching')} tabIndex={0} gap={8}>
      {range(rowCount).map((index) => (
        <Card
          key={index}
          flexDirection="row"
          alignItems="center"
          gap={14}
          minHeight={76}
          opacity={1 - index / rowCount}
        >
          <View width={36} height={36} borderRadius={12} backgroundColor="$surfaceMuted" justifyContent="center">
            {index === 0 && <ActivityIndicator color={accent} />}
          </View>
          <View flex={1} gap={10}>
            <View width="55%" height={12} borderRadius="$pill" backgroundColor="$surfaceMuted" />
            <View width="80%" height={9} borderRadius="$pill" backgroundColor="$surfaceMuted" />
          </View>
        </Card>
      ))}
    </View>
  );
}

interface SearchStateProps {
  form: SearchForm;
  outcome: SearchOutcome;
}

/** Returns the other city that the text names, with the action that moves the search there. */
function useCitySuggestion({ form, outcome }: SearchStateProps): { cityName: string; action: Action } | null {
  const { t } = useTranslation();
  const city = outcome.search.response?.suggestedCity;
  if (!city || city === form.city) return null;
  const cityName = CITIES[city].name;
  const onPress = (): void => form.changeCriteria({ chosenCity: city, area: undefined });
  return { cityName, action: { label: t('search.searchIn', { city: cityName }), onPress } };
}

/** The end of the list: progress, a failure, or that nothing here matched. */
export function SearchStatus({ form, outcome }: SearchStateProps): ReactNode {
  const suggestion = useCitySuggestion({ form, outcome });
  const { t } = useTranslation();
  const { status, retrySearch } = outcome.search;
  const hasRows = outcome.rows.length > 0;
  if (status === 'idle') return null;
  if (status === 'loading') return <PlaceholderRows rowCount={hasRows ? 1 : 3} />;

  if (status === 'offline' || status === 'failed') {
    const icon = status === 'offline' ? WifiOff : SearchX;
    const action = status === 'failed' ? { label: t('common.retry'), onPress: retrySearch } : undefined;
    if (hasRows) return <Banner icon={icon} message={t(`search.${status}.moreResults`)} action={action} />;
    return (
      <EmptyState icon={icon} title={t(`search.${status}.title`)} body={t(`search.${status}.body`)} action={action} />
    );
  }

  if (hasRows) return null;
  if (suggestion) {
    const title = t('search.inOtherCity', { city: suggestion.cityName });
    return <EmptyState icon={MapIcon} title={title} action={suggestion.action} />;
  }
  return <EmptyState icon={SearchX} title={t('search.noResultsTitle')} body={t('search.noResultsBody')} />;
}

/** The start of the list: offers, links that were left out of the search, and what qualifies the rows. */
export function SearchNotices({ form, outcome }: SearchStateProps): ReactNode {
  const { t } = useTranslation();
  const { input, search, rows } = outcome;
  const suggestion = useCitySuggestion({ form, outcome });
  const unreadLinks = input.type === 'text' ? input.unreadLinks : [];
  return (
    <>
      <TypedRoleInvitation text={form.text} />
      {input.type === 'locations' && <StopsOffer message={input.message} />}
      {unreadLinks.map((line, index) => (
        <View key={index} marginBottom={8}>
          <UnreadLineCard line={{ ...line, text: line.url ?? line.text }} />
        </View>
      ))}
      {search.response?.isApproximate && rows.length > 0 && (
        <View marginBottom={8}>
          <Banner message={t('search.approximate')} />
        </View>
      )}
      {suggestion && rows.length > 0 && <Button tone="accent" icon={Search} marginBottom={8} {...suggestion.action} />}
    </>
  );
}
