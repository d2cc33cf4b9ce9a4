import { View } from '@tamagui/core';
import { range } from 'es-toolkit';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '@/hooks/use-services';
import type { SmartAlertTrip } from '@/lib/smart-alerts/patterns';
import { getLearningProgress, VISITS_TO_LEARN } from '@/lib/smart-alerts/places';
import type { LocationAccess } from '@/services/location';
import { requestBackgroundLocation, requestLocation, requestNotifications, useDevice } from '@/store/device/use-device';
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

/** Returns the first thing that the user must fix before learning can work. */
function findLocationProblem(access: LocationAccess): 'servicesOff' | 'needsBackground' | 'approximate' | null {
  if (!access.areServicesEnabled) return 'servicesOff';
  if (access.foreground === 'granted' && !access.isPrecise) return 'approximate';
  return access.background === 'granted' ? null : 'needsBackground';
}

export function LearningCard({ trips }: { trips: SmartAlertTrip[] }): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const isLearning = usePreferences((state) => state.smartAlerts);
  const problem = useDevice(({ locationAccess }) => locationAccess && findLocationProblem(locationAccess));
  const visitCount = useSmartAlerts(({ visits }) => getLearningProgress(visits));
  const [isExplaining, setIsExplaining] = useState(false);

  function describeStatus(): string {
    if (isLearning) return t(problem ? 'smartAlerts.learningPaused' : 'smartAlerts.learningOn');
    const hasLearnedTrips = trips.some(({ pattern }) => pattern.origin !== 'manual');
    return t(hasLearnedTrips ? 'smartAlerts.learningOffWithTrips' : 'smartAlerts.learningOff');
  }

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
          subtitle={describeStatus()}
          isOn={isLearning}
          onChange={(isOn) => (isOn ? setIsExplaining(true) : updatePreferences({ smartAlerts: false }))}
        />
        {isLearning && !problem && (trips.length === 0 || visitCount > 1) && (
          <LearningProgress visitCount={visitCount} />
        )}
      </RowGroup>
      {isLearning && problem && (
        <Banner
          icon={MapPinOff}
          message={t(`smartAlerts.locationProblems.${problem}.message`)}
          action={{
            label: t(`smartAlerts.locationProblems.${problem}.fix`),
            onPress: () => (problem === 'needsBackground' ? requestBackgroundLocation : requestLocation)(services),
          }}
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
