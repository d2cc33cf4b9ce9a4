import type { ApiClient } from './api-client';
import type { AuthService } from './auth';
import type { BackgroundService } from './background';
import type { Clock } from './clock';
import type { DeviceService } from './device';
import type { LocationService } from './location';
import type { MapService } from './map';
import type { NotificationService } from './notifications';
import type { PushService } from './push';
import type { ReportFeed } from './report-feed';
import type { RouteUploads } from './route-uploads';
import type { SharingService } from './sharing';
import type { SpeechService } from './speech';
import type { StorageService } from './storage';

/** Everything outside the app's own code. Each entry point builds one and passes it to `startApp`. */
export interface Services {
  api: ApiClient;
  auth: AuthService;
  background: BackgroundService;
  clock: Clock;
  device: DeviceService;
  location: LocationService;
  map: MapService;
  notifications: NotificationService;
  push: PushService;
  reportFeed: ReportFeed;
  routeUploads: RouteUploads;
  sharing: SharingService;
  speech: SpeechService;
  storage: StorageService;
}
