import { CITIES } from '@darbak/core/cities';
import type { ComponentProps, ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { createCityCentre, type PendingPlan } from '@/hooks/route/use-route-plan';
import { useColors } from '@/hooks/ui/use-colors';
import { t } from '@/i18n';
import { changeTripEnds } from '@/store/route/use-trip-draft';
import { Button } from '../ui/button';
import { EmptyState, LoadingState } from '../ui/empty-state';
import { Navigation, RouteOff, WifiOff } from '../ui/icons';
import { Row } from '../ui/layout';
import { RowContent } from '../ui/list';
import { Text } from '../ui/text';

/** That of `RouteSummary`, so that the list below does not move while an edit is routed. */
const SUMMARY_HEIGHT = 50;

function describeProblem(plan: Exclude<PendingPlan, { status: 'loading' }>): ComponentProps<typeof EmptyState> {
  if (plan.status === 'offline') return { icon: WifiOff, title: t('common.offline'), body: t('route.offlineBody') };
  if (plan.status === 'failed') {
    const action = plan.reason === 'unreachable' ? { label: t('common.retry'), onPress: plan.retryRequest } : undefined;
    return { icon: RouteOff, title: t(`route.errors.${plan.reason}`), action };
  }

  const { originCity, destinationCity } = plan;
  const city = CITIES[destinationCity].name;
  return {
    icon: RouteOff,
    title: originCity
      ? t('route.unconnected.title', { from: CITIES[originCity].name, to: city })
      : t('route.unconnected.outsideTitle'),
    body: t('route.unconnected.body'),
    action: {
      label: t('route.unconnected.action', { city }),
      onPress: () => changeTripEnds({ origin: createCityCentre(destinationCity) }),
    },
  };
}

/** The whole panel of a trip that has neither a route nor stops. */
export function PendingState({ plan }: { plan: PendingPlan }): ReactNode {
  if (plan.status === 'loading') return <LoadingState label={t('route.calculating')} />;
  return <EmptyState {...describeProblem(plan)} />;
}

/** Replaces the summary above a list of stops, which stays editable without a route. */
export function PendingSummary({ plan }: { plan: PendingPlan }): ReactNode {
  const { accent } = useColors();
  if (plan.status === 'loading') {
    return (
      <Row minHeight={SUMMARY_HEIGHT} justifyContent="center">
        <ActivityIndicator color={accent} />
        <Text variant="muted">{t('route.calculating')}</Text>
      </Row>
    );
  }
  const { icon, title, body } = describeProblem(plan);
  return (
    <Row minHeight={SUMMARY_HEIGHT}>
      <RowContent icon={icon} title={title} subtitle={body} />
    </Row>
  );
}

export function PendingAction({ plan }: { plan: PendingPlan }): ReactNode {
  const action = plan.status === 'loading' ? undefined : describeProblem(plan).action;
  if (action) return <Button label={action.label} onPress={() => action.onPress()} />;
  return <Button icon={Navigation} label={t('route.start')} disabled />;
}
