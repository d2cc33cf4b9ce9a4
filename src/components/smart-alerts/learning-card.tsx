import { View } from '@tamagui/core';
import { range } from 'es-toolkit';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '@/hooks/use-services';
import { getLearningProgress, VISITS_TO_LEARN } from '@/lib/smart-alerts/places';
import { requestBackgroundLocation, requestNotifications, useDevice } from '@/store/device/use-device';
import { updatePreferences, usePreferences } from '@/store/settings/use-preferences';
import { useSmartAlerts } from '@/store/smart-alerts/use-smart-alerts';
import { Banner } from '../ui/banner';
import { ConfirmSheet } from '../ui/confirm-sheet';
import { MapPinOff, Sparkles } from '../ui/icons';
import { Row } from '../ui/layout';
import { RowGroup, ToggleRow } from '../ui/list';
import { Text } from '../ui/text';

function LearningProgress({ visitCount }: { visitCount: number }): ReactNode {
  const { t } = useTranslation();
  return (
    <View gap={8} paddingVertical={12}>
      <Row justifyContent="space-between">
        <Text variant="label">{t('smartAlerts.progressTitle')}</Text>
        <Text variant="badge" color="$accent">
          {t('smartAlerts.progressCount', { visitCount })}
        </Text>
      </Row>
      <Row gap={4}>
        {range(VISITS_TO_LEARN).map((index) => (
          <View
            key={index}
            flex={1}
            height={6}
            borderRadius="$pill"
            backgroundColor={index < visitCount ? '$accent' : '$border'}
          />
        ))}
      </Row>
      <Text variant="caption">{t('smartAlerts.progressBody')}</Text>
    </View>
  );
}

export function LearningCard({ hasTrips }: { hasTrips: boolean }): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const isLearning = usePreferences((state) => state.smartAlerts);
  const hasBackgroundAccess = useDevice((state) => state.locationAccess?.background === 'granted');
  const isPrecise = useDevice((state) => state.locationAccess?.isPrecise === true);
  const visitCount = useSmartAlerts(({ visits }) => getLearningProgress(visits));
  const [isExplaining, setIsExplaining] = useState(false);

  async function startLearning(): Promise<void> {
    updatePreferences({ smartAlerts: true });
    await requestBackgroundLocation(services);
    await requestNotifications(services);
  }

  return (
    <>
      <RowGroup>
        <ToggleRow
          icon={Sparkles}
          title={t('smartAlerts.learning')}
          subtitle={t(isLearning && hasBackgroundAccess ? 'smartAlerts.learningOn' : 'smartAlerts.learningOff')}
          isOn={isLearning}
          onChange={(isOn) => (isOn ? setIsExplaining(true) : updatePreferences({ smartAlerts: false }))}
        />
        {isLearning && hasBackgroundAccess && (!hasTrips || visitCount > 1) && (
          <LearningProgress visitCount={visitCount} />
        )}
      </RowGroup>
      {isLearning && !(hasBackgroundAccess && isPrecise) && (
        <Banner
          icon={MapPinOff}
          message={t('smartAlerts.needsBackground')}
          action={{ label: t('common.allow'), onPress: () => requestBackgroundLocation(services) }}
        />
      )}
      <ConfirmSheet
        isOpen={isExplaining}
        title={t('smartAlerts.consentTitle')}
        body={t('smartAlerts.consentBody')}
        action={{ label: t('smartAlerts.consentAccept'), onPress: startLearning }}
        onClose={() => setIsExplaining(false)}
      />
    </>
  );
}
