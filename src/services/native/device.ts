import { randomUUID } from 'expo-crypto';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import { Appearance, AppState, BackHandler, Linking, Platform, Share } from 'react-native';
import type { DeviceService } from '../device';

export const deviceService: DeviceService = {
  createId: () => randomUUID(),

  watchNetwork(listener) {
    const reportState = ({ isConnected }: NetworkState): void => listener(isConnected !== false);
    void getNetworkStateAsync().then(reportState);
    const subscription = addNetworkStateListener(reportState);
    return () => subscription.remove();
  },

  // "inactive" counts as the foreground, because iOS reports it under a permission dialog or the control centre.
  watchForeground(listener) {
    listener(AppState.currentState !== 'background');
    const subscription = AppState.addEventListener('change', (state) => listener(state !== 'background'));
    return () => subscription.remove();
  },

  startInterval(listener, intervalMs) {
    const timer = setInterval(listener, intervalMs);
    return () => clearInterval(timer);
  },

  interceptBackButton(listener) {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      listener();
      return true;
    });
    return () => subscription.remove();
  },

  keepScreenAwake() {
    activateKeepAwakeAsync().catch(console.warn);
    return () => void deactivateKeepAwake().catch(console.warn);
  },

  applyTheme: (theme) => Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme),
  signalSuccess: () => void notificationAsync(NotificationFeedbackType.Success),
  shareText: async (message) => void (await Share.share({ message })),
  openAppSettings: () => Linking.openSettings(),
  openExactAlarmSettings:
    Platform.OS === 'android' ? () => Linking.sendIntent('android.settings.REQUEST_SCHEDULE_EXACT_ALARM') : undefined,
};
