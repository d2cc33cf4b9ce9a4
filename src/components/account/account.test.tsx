import { delay } from 'es-toolkit';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { ApiError } from '@/services/api-client';
import { AuthError } from '@/services/auth';
import { advanceTime, installAsGuest, pressControl, renderApp, typeText } from '@test/support/render-app';
import type { TestServices } from '@test/support/test-services';

let services: TestServices;

beforeEach(async () => {
  services = installAsGuest();
  await renderApp(services, '/settings');
  await pressControl(/^تستخدم دربك كضيف/);
  await typeText('البريد الإلكتروني', ' Driver@Example.com\u200f ');
  await typeText('كلمة المرور', 'password');
});

it('signs in with an address that has stray spaces and capitals', async () => {
  await pressControl('دخول');
  expect(screen.getByText('driver@example.com')).toBeOnTheScreen();
});

it('confirms a sign-in', async () => {
  await pressControl('دخول');
  expect(screen.getByText('سجّلت الدخول')).toBeOnTheScreen();
});

it('shows the cause of a failed sign-in', async () => {
  services.auth.signIn.mockRejectedValue(new AuthError('wrongCredentials'));
  await pressControl('دخول');
  expect(screen.getByText('البريد الإلكتروني أو كلمة المرور غير صحيحة')).toBeOnTheScreen();
});

it('times out a sign-in after 15 s', async () => {
  services.auth.signIn.mockReturnValue(new Promise(() => {}));
  await pressControl('دخول');
  await advanceTime(15_000);
  expect(screen.getByText('تأخّر الرد. حاول مرة أخرى.')).toBeOnTheScreen();
});

it('sends a password reset', async () => {
  await pressControl('نسيت كلمة المرور');
  await pressControl('إرسال رابط الاستعادة');
  expect(services.auth.sendPasswordReset).toHaveBeenCalledWith('driver@example.com');
});

it('says on resume that a revoked session has ended', async () => {
  await pressControl('دخول');
  services.auth.revokeSession();
  for (const isForeground of [false, true]) act(() => services.device.setForeground(isForeground));
  await advanceTime();
  expect(screen.getByText('انتهت جلستك، وتستخدم دربك الآن كضيف')).toBeOnTheScreen();
});

it('finishes a sign-out without a background wake', async () => {
  await pressControl('دخول');
  await pressControl('تسجيل الخروج');
  expect(services.auth.currentUser).toBeNull();
});

describe('deleting the account', () => {
  beforeEach(async () => {
    await pressControl('دخول');
    await pressControl('حذف الحساب');
    await typeText('كلمة المرور', 'password');
  });

  it('makes the user a guest again', async () => {
    await pressControl('حذف الحساب نهائيًا');
    expect(screen.getByText('تستخدم دربك كضيف')).toBeOnTheScreen();
  });

  it("submits with the keyboard's return key", async () => {
    fireEvent(screen.getByLabelText('كلمة المرور'), 'submitEditing');
    await advanceTime();
    expect(services.api.listRequests('deleteAccount')).toHaveLength(1);
  });

  it('reports a server error that arrives after the sheet was closed', async () => {
    services.api.handlers.deleteAccount = () => delay(2000).then(() => Promise.reject(new ApiError('unreachable')));
    await pressControl('حذف الحساب نهائيًا');
    await pressControl('إغلاق');
    await advanceTime(2000);
    expect(screen.getByText(/^لم يؤكد الخادم/)).toBeOnTheScreen();
  });

  it('reports a wrong password that is refused after the sheet was closed', async () => {
    const refusal = new AuthError('wrongCredentials');
    services.auth.reauthenticate.mockImplementation(() => delay(2000).then(() => Promise.reject(refusal)));
    await pressControl('حذف الحساب نهائيًا');
    await pressControl('إغلاق');
    await advanceTime(2000);
    expect(screen.getByText('تعذّر حذف حسابك. كلمة المرور غير صحيحة')).toBeOnTheScreen();
  });

  it('sends no request when reauthentication fails', async () => {
    services.auth.reauthenticate.mockRejectedValue(new AuthError('wrongCredentials'));
    await pressControl('حذف الحساب نهائيًا');
    expect(services.api.listRequests('deleteAccount')).toEqual([]);
  });
});
