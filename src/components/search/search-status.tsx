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
import { Search, SearchX, WifiOff } from '../ui/icons';
import { Card } from '../ui/layout';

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

/** The end of the list: progress, a failure, or that nothing matched. */
export function SearchStatus({ outcome }: { outcome: SearchOutcome }): ReactNode {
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
  return <EmptyState icon={SearchX} title={t('search.noResultsTitle')} body={t('search.noResultsBody')} />;
}

/** The start of the list: an offer of stops, that the results are approximate, and another city that the text names. */
export function SearchNotices({ form, outcome }: { form: SearchForm; outcome: SearchOutcome }): ReactNode {
  const { t } = useTranslation();
  const { isApproximate, suggestedCity } = outcome.search.response ?? {};
  return (
    <>
      <TypedRoleInvitation text={form.text} />
      {outcome.input.type === 'locations' && <StopsOffer message={outcome.input.message} />}
      {isApproximate && (
        <View marginBottom={8}>
          <Banner message={t('search.approximate')} />
        </View>
      )}
      {suggestedCity && suggestedCity !== form.city && (
        <Button
          tone="accent"
          icon={Search}
          label={t('search.searchIn', { city: CITIES[suggestedCity].name })}
          marginBottom={8}
          onPress={() => form.changeCriteria({ chosenCity: suggestedCity, area: undefined })}
        />
      )}
    </>
  );
}
