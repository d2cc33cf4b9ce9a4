import type { LocalNotification } from '@/services/notifications';
import { CITIES, CITY_IDS } from '@darbak/core/cities';
import { HOUR_MS, MINUTE_MS } from '@darbak/core/time';
import type { ReactNode } from 'react';
import { PHONE_PLATFORMS, type PhonePlatform } from '../device.fake';
import { TEST_LOGIN } from '../test-login';
import type { PreviewControls } from './preview-controls';
import { SharingSection } from './sharing-section';
import { SpecialDaysSection } from './special-days-section';

export interface PanelState {
  controls: PreviewControls;
  nowMs: number;
  isOnline: boolean;
  isForeground: boolean;
  hasSignal: boolean;
  nextAlertAtMs: number | undefined;
  deliveredNotifications: LocalNotification[];
  outputTexts: string[];
}

const DESERT = { lat: 23.5, lng: 45 };
const clockFormat = new Intl.DateTimeFormat('en-GB', {
  timeZone: 'Asia/Riyadh',
  weekday: 'long',
  day: 'numeric',
  month: 'short',
  hour: 'numeric',
  minute: 'numeric',
});

export function readPanelState(controls: PreviewControls): PanelState {
  const { clock, device, notifications, speech } = controls.services;
  return {
    controls,
    nowMs: clock.getNowMs(),
    isOnline: device.isOnline,
    isForeground: device.isForeground,
    hasSignal: controls.car.hasSignal,
    nextAlertAtMs: notifications.listPending()[0]?.fireAtMs,
    deliveredNotifications: notifications.listDelivered().slice(-3),
    outputTexts: [...speech.spokenTexts.slice(-3), ...device.sharedTexts.slice(-1)],
  };
}

function Section({ title, actions }: { title: string; actions: Record<string, () => unknown> }): ReactNode {
  return (
    <section>
      <h2>{title}</h2>
      {Object.entries(actions).map(([label, runAction]) => (
        <button key={label} onClick={runAction}>
          {label}
        </button>
      ))}
    </section>
  );
}

function restartApp(platform: PhonePlatform): void {
  localStorage.platform = platform;
  window.location.assign('/');
}

function reinstallApp(platform: PhonePlatform): void {
  localStorage.clear();
  restartApp(platform);
}

export function ControlPanel({
  controls,
  nowMs,
  isOnline,
  isForeground,
  hasSignal,
  nextAlertAtMs,
  deliveredNotifications,
  outputTexts,
}: PanelState): ReactNode {
  const { car } = controls;
  const { auth, background, device, location, notifications } = controls.services;
  return (
    <>
      <Section
        title="Position"
        actions={{
          ...Object.fromEntries(CITY_IDS.map((city) => [city, () => location.setPosition(CITIES[city].centre)])),
          desert: () => location.setPosition(DESERT),
        }}
      />
      <Section
        title="Drive (after starting a route)"
        actions={{
          drive: () => car.startDriving(1),
          'drive 10× faster': () => car.startDriving(10),
          'leave the route': () => car.startDriving(1, true),
          stop: () => car.stopDriving(),
          [hasSignal ? 'lose GPS' : 'regain GPS']: () => car.setSignal(!hasSignal),
        }}
      />
      <Section
        title={`Clock: ${clockFormat.format(nowMs)}`}
        actions={{
          '+15 min': () => controls.jumpToTime(nowMs + 15 * MINUTE_MS),
          '+3 h': () => controls.jumpToTime(nowMs + 3 * HOUR_MS),
          'real time': () => controls.jumpToTime(Date.now()),
          ...(nextAlertAtMs && { 'next smart alert': () => controls.jumpToTime(nextAlertAtMs) }),
        }}
      />
      <SpecialDaysSection controls={controls} />
      <Section
        title="Phone"
        actions={{
          [isOnline ? 'go offline' : 'go online']: () => device.setOnline(!isOnline),
          'load a generated week': () => controls.loadGeneratedWeek(),
          'background wake': () => background.wakeApp(),
          'test login': () => auth.signIn(TEST_LOGIN.email, TEST_LOGIN.password),
          [isForeground ? 'lock the screen' : 'unlock']: () => device.setForeground(!isForeground),
          restart: () => restartApp(device.OS),
          reinstall: () => reinstallApp(device.OS),
        }}
      />
      <Section
        title={`Platform: ${device.OS}`}
        actions={Object.fromEntries(PHONE_PLATFORMS.map((platform) => [platform, () => restartApp(platform)]))}
      />
      <SharingSection sharing={controls.services.sharing} />
      <h2>Notifications</h2>
      {deliveredNotifications.map(({ title, body, target }, index) => (
        <button key={index} className="message" dir="rtl" onClick={() => notifications.taps.notifyListeners(target)}>
          <b>{title}</b>
          <br />
          {body}
        </button>
      ))}
      <h2>Voice and shared text</h2>
      <p className="message" dir="rtl">
        {outputTexts.join('\n')}
      </p>
    </>
  );
}
