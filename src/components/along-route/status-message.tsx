import { MAX_STOP_COUNT } from '@darbak/core/api/route';
import { View } from '@tamagui/core';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import type { PendingSearch } from '@/hooks/along-route/use-stop-choices';
import { useColors } from '@/hooks/ui/use-colors';
import { Button } from '../ui/button';
import { Icon } from '../ui/icon';
import { MapPinOff, TriangleAlert, WifiOff } from '../ui/icons';
import { Row } from '../ui/layout';
import { Text } from '../ui/text';
import type { Action } from '../ui/touchable';

interface StatusMessageProps {
  /** Without one, a spinner shows. */
  icon?: LucideIcon;
  message: string;
  action?: Action;
}

/** A status is as tall as the choices in Navigation, so that the map does not move when one replaces the other. */
export const RESULTS_MIN_HEIGHT = 104;

/** Unlike `EmptyState`, it fits under the map while driving. */
export function StatusMessage({ icon, message, action }: StatusMessageProps): ReactNode {
  const { accent } = useColors();
  return (
    <View aria-live="polite" minHeight={RESULTS_MIN_HEIGHT} alignItems="center" justifyContent="center" gap={10}>
      <Row gap={10} maxWidth="100%">
        {icon ? <Icon icon={icon} color="accent" size={22} /> : <ActivityIndicator color={accent} />}
        <Text variant="label">{message}</Text>
      </Row>
      {action && <Button tone="accent" label={action.label} onPress={() => action.onPress()} />}
    </View>
  );
}

export function PendingSearchMessage({ search }: { search: PendingSearch }): ReactNode {
  const { t } = useTranslation();
  if (search.status === 'failed') {
    const action = { label: t('common.retry'), onPress: search.retrySearch };
    return <StatusMessage icon={TriangleAlert} message={t('common.requestFailed')} action={action} />;
  }
  const icon = { loading: undefined, offline: WifiOff, full: MapPinOff }[search.status];
  return <StatusMessage icon={icon} message={t(`alongRoute.statuses.${search.status}`, { max: MAX_STOP_COUNT })} />;
}
