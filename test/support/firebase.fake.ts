import { ApiError } from '@/services/api-client';
import type { FakePhone } from '@dev/phone.fake';
import { FakePush } from '@dev/push.fake';
import { FakeAuth } from './auth.fake';
import type { LocalApi } from './local-api';
import { createReportHandlers } from './local-handlers/reports';
import { FakeReportFeed } from './report-feed.fake';
import { FakeRouteUploads } from './route-uploads.fake';

/** Returns the stand-ins of the Firebase SDK, and gives `api` the handlers of the functions that write to them. */
export function createFakeFirebase(phone: FakePhone, api: LocalApi) {
  const auth = new FakeAuth(phone);
  const reportFeed = new FakeReportFeed(phone);
  Object.assign(api.handlers, createReportHandlers(api, reportFeed));
  api.handlers.deleteAccount = () => {
    auth.deleteUser(auth.currentUser!.uid);
    return {};
  };
  const routeUploads = new FakeRouteUploads(phone, auth);
  return { api, auth, push: new FakePush(phone.notifications), reportFeed, routeUploads };
}

/** The server handles the next call of the function `name`, and its reply never arrives. */
export function dropNextReply({ handlers }: LocalApi, name: string, onHandled?: () => void) {
  const handleRequest = handlers[name];
  handlers[name] = jest.fn(handleRequest).mockImplementationOnce(async (...args) => {
    await handleRequest(...args);
    onHandled?.();
    throw new ApiError('unreachable');
  });
}

export function refuseNextCall({ handlers }: LocalApi, name: string, error: ApiError) {
  handlers[name] = jest.fn(handlers[name]).mockImplementationOnce(() => Promise.reject(error));
}
