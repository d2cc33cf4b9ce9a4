import { KMH_PER_MPS } from '@darbak/core/speed';
import { styled, View } from '@tamagui/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FLOATING_SHADOW } from '@/tamagui.config';
import { Icon } from '../ui/icon';
import { SatelliteDish } from '../ui/icons';
import { OverlayText } from './overlay-text';

interface SpeedometerProps {
  speedMps: number | null;
  hasSignal: boolean;
  limitKmh: number | null;
}

const Dial = styled(View, {
  role: 'img',
  tabIndex: 0,
  alignItems: 'center',
  justifyContent: 'center',
  borderRadius: '$pill',
  backgroundColor: '$surface',
  boxShadow: FLOATING_SHADOW,
});

export function Speedometer({ speedMps, hasSignal, limitKmh }: SpeedometerProps): ReactNode {
  const { t } = useTranslation();
  const speedKmh = speedMps === null || !hasSignal ? null : Math.round(speedMps * KMH_PER_MPS);
  return (
    <View flexDirection="column-reverse" alignItems="center" gap={6}>
      <Dial
        minWidth={72}
        minHeight={72}
        aria-label={speedKmh === null ? t('navigation.unknownSpeed') : t('navigation.speed', { value: speedKmh })}
      >
        {hasSignal ? (
          <>
            <OverlayText variant="heading" marginTop={-4} marginBottom={-10}>
              {speedKmh ?? '–'}
            </OverlayText>
            <OverlayText variant="caption">{t('common.speedUnit')}</OverlayText>
          </>
        ) : (
          <Icon icon={SatelliteDish} color="textMuted" size={28} />
        )}
      </Dial>
      {limitKmh !== null && (
        <Dial
          minWidth={52}
          minHeight={52}
          borderWidth={4}
          borderColor="$red"
          aria-label={t('navigation.speedLimit', { value: limitKmh })}
        >
          <OverlayText variant="subtitle">{limitKmh}</OverlayText>
        </Dial>
      )}
    </View>
  );
}
