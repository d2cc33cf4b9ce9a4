import { View } from '@tamagui/core';
import { Redirect } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useRoutePlan, useTripOrigin, type RoutePlan } from '@/hooks/route/use-route-plan';
import { useNamedPlace } from '@/hooks/search/use-pin-names';
import type { TripDraft } from '@/lib/route/trip-draft';
import { useTripDraft } from '@/store/route/use-trip-draft';
import { EmptyState, LoadingState } from '../ui/empty-state';
import { RouteOff, WifiOff } from '../ui/icons';
import { BottomPanel, TopOverlay } from '../ui/layout';
import { DepartureChart } from './departure-chart';
import { ExpandablePanel } from './expandable-panel';
import { InstructionList } from './instruction-list';
import { RouteActions } from './route-actions';
import { RouteMap } from './route-map';
import { RouteNotices } from './route-notices';
import { RouteOptions } from './route-options';
import { RouteSummary } from './route-summary';
import { TripEndsCard } from './trip-ends-card';

const OVERLAY_MARGIN = 8;

function PendingPlan({ plan }: { plan: RoutePlan }): ReactNode {
  const { t } = useTranslation();
  if (plan.status === 'offline') {
    return <EmptyState icon={WifiOff} title={t('common.offline')} body={t('route.offlineBody')} />;
  }
  if (plan.status !== 'failed') return <LoadingState label={t('route.calculating')} />;
  const action = plan.reason === 'unreachable' ? { label: t('common.retry'), onPress: plan.retryRequest } : undefined;
  return <EmptyState icon={RouteOff} title={t(`route.errors.${plan.reason}`)} action={action} />;
}

function RoutePreview({ draft }: { draft: TripDraft }): ReactNode {
  const destination = useNamedPlace(draft.destination);
  const origin = useTripOrigin(draft);
  const plan = useRoutePlan(draft, origin);
  const [overlayHeight, setOverlayHeight] = useState(0);
  const topInset = useSafeAreaInsets().top + OVERLAY_MARGIN + overlayHeight;
  // The choice is kept as a path and not an index, because the minutely refresh can reorder the routes.
  const [selectedPolyline, setSelectedPolyline] = useState<string>();

  const { routes, preferredIndex } = plan.status === 'found' ? plan : { routes: [], preferredIndex: null };
  const defaultRoute = routes.at(draft.selectsRecommended ? 0 : (preferredIndex ?? 0));
  const selected = routes.find(({ polyline }) => polyline === selectedPolyline) ?? defaultRoute;

  return (
    <View flex={1} backgroundColor="$page">
      <RouteMap
        origin={origin.place}
        destination={destination}
        routes={routes}
        selected={selected}
        topInset={topInset}
        onSelect={setSelectedPolyline}
      />
      <TopOverlay onLayout={({ nativeEvent }) => setOverlayHeight(nativeEvent.layout.height)}>
        <TripEndsCard origin={origin.place} destination={destination} />
      </TopOverlay>
      {plan.status === 'found' && selected ? (
        <ExpandablePanel
          header={<RouteSummary route={selected} />}
          footer={<RouteActions route={selected} origin={origin} destination={destination} />}
        >
          <RouteNotices
            {...plan}
            selected={selected}
            origin={origin.place}
            destination={destination}
            onSelect={setSelectedPolyline}
          />
          <RouteOptions {...plan} selected={selected} onSelect={setSelectedPolyline} />
          <DepartureChart forecast={selected.forecast} />
          <InstructionList instructions={selected.instructions} />
        </ExpandablePanel>
      ) : (
        <BottomPanel>
          <PendingPlan plan={plan} />
        </BottomPanel>
      )}
    </View>
  );
}

export function RoutePreviewScreen(): ReactNode {
  const draft = useTripDraft((state) => state.draft);
  return draft ? <RoutePreview draft={draft} /> : <Redirect href="/" />;
}
