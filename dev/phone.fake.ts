import type { BackgroundHandlers } from '@/services/background';
import type { Clock } from '@/services/clock';
import type { NativeLibraries } from '@/services/native/libraries';
import { createPhoneServices, type PhoneServices } from '@/services/native/phone-services';
import { FakeBackground } from './background.fake';
import { FakeDevice, type PhonePlatform } from './device.fake';
import { FakeLocation } from './location.fake';
import { FakeNotifications } from './notifications.fake';
import { FakeSharing } from './sharing.fake';
import { FakeSpeech } from './speech.fake';
import { FakeStorage } from './storage.fake';

/** Stand-ins for the operating system and the native libraries, whose state outlives the app's process. */
interface FakeSystem {
  clock: Clock;
  background: FakeBackground;
  device: FakeDevice;
  location: FakeLocation;
  notifications: FakeNotifications;
  sharing: FakeSharing;
  speech: FakeSpeech;
  storage: FakeStorage;
}

/** Each library's stand-in also has the methods of the production service that runs on it. */
export type FakePhone = FakeSystem & PhoneServices;

function getLibraries({ background, device, location, notifications, speech }: FakeSystem): NativeLibraries {
  const enableLocationServices = async (): Promise<void> => void (location.access.areServicesEnabled = true);
  return {
    AppState: device,
    Audio: speech,
    BackgroundTask: background,
    Linking: { openSettings: enableLocationServices, sendIntent: enableLocationServices },
    Location: location,
    Notifications: notifications,
    Platform: device,
    Speech: speech,
    TaskManager: background,
  };
}

/** Ends the app's process, if one is running, and creates the production services of a new one. */
export function startProcess(system: FakeSystem): FakePhone {
  system.background.killProcess();
  const services = createPhoneServices(getLibraries(system), system.clock);

  function defineTasks(handlers: BackgroundHandlers): void {
    system.background.handlers = handlers;
    services.background.defineTasks(handlers);
  }

  return {
    ...system,
    background: Object.assign(system.background, services.background, { defineTasks }),
    location: Object.assign(system.location, services.location),
    notifications: Object.assign(system.notifications, services.notifications),
    speech: Object.assign(system.speech, services.speech),
  };
}

export function createFakePhone(
  clock: Clock,
  records: Record<string, string>,
  platform: PhonePlatform = 'android',
): FakePhone {
  const device = new FakeDevice(clock, platform);
  const background = new FakeBackground(device);
  return startProcess({
    clock,
    background,
    device,
    location: new FakeLocation(clock, device, background),
    notifications: new FakeNotifications(clock, device),
    sharing: new FakeSharing(device),
    speech: new FakeSpeech(device),
    storage: new FakeStorage(records),
  });
}
