import type { Clock } from '@/services/clock';
import { FakeBackground } from './background.fake';
import { FakeDevice } from './device.fake';
import { FakeLocation } from './location.fake';
import { FakeNotifications } from './notifications.fake';
import { FakeSpeech } from './speech.fake';
import { FakeStorage } from './storage.fake';

/** Stand-ins for what only a phone has. */
export interface FakePhone {
  clock: Clock;
  background: FakeBackground;
  device: FakeDevice;
  location: FakeLocation;
  notifications: FakeNotifications;
  speech: FakeSpeech;
  storage: FakeStorage;
}

export function createFakePhone(clock: Clock, records: Record<string, string>): FakePhone {
  return {
    clock,
    background: new FakeBackground(),
    device: new FakeDevice(),
    location: new FakeLocation(clock),
    notifications: new FakeNotifications(clock),
    speech: new FakeSpeech(),
    storage: new FakeStorage(records),
  };
}
