import type { MonitoredRoute } from '@darbak/core/route-alerts';
import type { FakePhone } from '@dev/phone.fake';

export function createRouteUploads({ device }: FakePhone) {
  const documents = new Map<string, MonitoredRoute>();
  async function commitWrite(write: () => void) {
    if (!device.isOnline) throw new Error('The write timed out');
    write();
  }
  return {
    documents,
    uploadRoute: (uid: string, id: string, route: MonitoredRoute) =>
      commitWrite(() => documents.set(`${uid}/${id}`, route)),
    removeRoute: (uid: string, id: string) => commitWrite(() => documents.delete(`${uid}/${id}`)),
  };
}
