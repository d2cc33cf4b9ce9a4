import type { MonitoredRoute } from '@darbak/core/route-alerts';

/** A registered user's monitored routes on the server. Both methods reject when the server does not confirm in time. */
export interface RouteUploads {
  uploadRoute(userId: string, routeId: string, route: MonitoredRoute): Promise<void>;
  removeRoute(userId: string, routeId: string): Promise<void>;
}
