import { CITIES } from '@darbak/core/cities';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '@/hooks/use-services';
import { THEME_PREFERENCES } from '@/services/device';
import { requestNotifications } from '@/store/device/use-device';
import { setDefaultCity } from '@/store/map/use-city';
import { updatePreferences, usePreferences } from '@/store/settings/use-preferences';
import { clearLearnedData } from '@/store/smart-alerts/smart-alert-sync';
import { showToast } from '@/store/ui/use-toast';
import { AccountSection } from '../account/account-section';
import { NotificationPermissionHint } from '../alert-blockers';
import { CitySheet } from '../map/city-picker';
import { ChoiceSheet } from '../ui/choice-sheet';
import { ConfirmSheet } from '../ui/confirm-sheet';
import { BellRing, Building, Clock, Eraser, Gauge, Info, Mosque, Star, SunMoon, Volume2 } from '../ui/icons';
import { LinkRow, RowGroup, SectionTitle, ToggleRow } from '../ui/list';
import { Page } from '../ui/page';

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const preferences = usePreferences();
  const [openSheet, setOpenSheet] = useState<'city' | 'theme' | 'clear' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  function setAlerts(preference: 'notifyFavourites' | 'notifySmartAlerts', isOn: boolean): void {
    updatePreferences({ [preference]: isOn });
    if (isOn) void requestNotifications(services);
  }

  function clearSmartAlerts(): void {
    clearLearnedData(services).then(
      () => showToast(t('settings.learnedCleared')),
      () => showToast(t('smartAlerts.storageFailedTitle')),
    );
  }

  return (
    <Page isTab title={t('settings.title')}>
      <AccountSection />

      <SectionTitle title={t('settings.general')} />
      <RowGroup>
        <LinkRow
          icon={Building}
          title={t('settings.defaultCity')}
          value={CITIES[preferences.defaultCity].name}
          onPress={() => setOpenSheet('city')}
        />
        <LinkRow
          icon={SunMoon}
          title={t('settings.theme')}
          value={t(`settings.themes.${preferences.theme}`)}
          onPress={() => setOpenSheet('theme')}
        />
        <ToggleRow
          icon={Mosque}
          title={t('prayer.setting')}
          subtitle={t('prayer.settingBody')}
          isOn={preferences.showsPrayerTimes}
          onChange={(showsPrayerTimes) => updatePreferences({ showsPrayerTimes })}
        />
      </RowGroup>

      <SectionTitle title={t('settings.notifications')} />
      <NotificationPermissionHint />
      <RowGroup>
        <ToggleRow
          icon={Star}
          title={t('settings.favouriteAlerts')}
          isOn={preferences.notifyFavourites}
          onChange={(isOn) => setAlerts('notifyFavourites', isOn)}
        />
        <ToggleRow
          icon={BellRing}
          title={t('smartAlerts.title')}
          subtitle={t(preferences.smartAlerts ? 'settings.smartAlertsBody' : 'settings.learningOffBody')}
          isOn={preferences.notifySmartAlerts}
          onChange={(isOn) => setAlerts('notifySmartAlerts', isOn)}
        />
        {services.device.openExactAlarmSettings && (
          <LinkRow
            icon={Clock}
            title={t('settings.exactAlarms')}
            subtitle={t('settings.exactAlarmsBody')}
            onPress={services.device.openExactAlarmSettings}
          />
        )}
      </RowGroup>

      <SectionTitle title={t('settings.navigation')} />
      <RowGroup>
        <ToggleRow
          icon={Volume2}
          title={t('settings.voice')}
          isOn={preferences.isVoiceEnabled}
          onChange={(isVoiceEnabled) => updatePreferences({ isVoiceEnabled })}
        />
        <ToggleRow
          icon={Gauge}
          title={t('settings.shareSpeeds')}
          subtitle={t('settings.shareSpeedsBody')}
          isOn={preferences.sharesSpeeds === true}
          onChange={(sharesSpeeds) => updatePreferences({ sharesSpeeds })}
        />
      </RowGroup>

      <SectionTitle title={t('settings.privacy')} />
      <RowGroup>
        <LinkRow icon={Info} title={t('about.title')} onPress={() => router.push('/about')} />
        <LinkRow icon={Eraser} tone="danger" title={t('settings.clearLearned')} onPress={() => setOpenSheet('clear')} />
      </RowGroup>

      <CitySheet
        isOpen={openSheet === 'city'}
        selected={preferences.defaultCity}
        onSelect={setDefaultCity}
        onClose={closeSheet}
      />
      <ChoiceSheet
        isOpen={openSheet === 'theme'}
        title={t('settings.theme')}
        values={THEME_PREFERENCES}
        selected={preferences.theme}
        getLabel={(theme) => t(`settings.themes.${theme}`)}
        onSelect={(theme) => updatePreferences({ theme })}
        onClose={closeSheet}
      />
      <ConfirmSheet
        isOpen={openSheet === 'clear'}
        title={t('settings.clearLearned')}
        body={t('settings.clearLearnedBody')}
        action={{ label: t('settings.clearLearnedConfirm'), onPress: clearSmartAlerts }}
        isDestructive
        onClose={closeSheet}
      />
    </Page>
  );
}
