import { execFileSync } from 'node:child_process';
import { hasArabicLetter } from '@darbak/core/text';

const output = execFileSync('npx', ['expo', 'config', '--type', 'introspect', '--json'], { encoding: 'utf8' });
const config = JSON.parse(output);
const { android, ios } = config._internal.modResults;

describe('Android', () => {
  function listPermissions(toolsNode?: 'remove') {
    const entries: { $: Record<string, string> }[] = android.manifest.manifest['uses-permission'];
    return entries.flatMap(({ $ }) => ($['tools:node'] === toolsNode ? $['android:name'].split('.')[2] : [])).sort();
  }

  it('requests only the permissions that the app uses', () => {
    expect(listPermissions()).toEqual([
      'ACCESS_BACKGROUND_LOCATION',
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_LOCATION',
      'INTERNET',
      'MODIFY_AUDIO_SETTINGS',
      'SCHEDULE_EXACT_ALARM',
      'VIBRATE',
    ]);
  });

  it("has a higher versionCode than version 1.0's", () => {
    expect(config.android.versionCode).toBeGreaterThan(1);
  });

  it("blocks the template's overlay and storage permissions", () => {
    expect(listPermissions('remove')).toEqual(
      expect.arrayContaining(['SYSTEM_ALERT_WINDOW', 'READ_EXTERNAL_STORAGE', 'WRITE_EXTERNAL_STORAGE']),
    );
  });

  it.each([
    ['SEND', { 'android:mimeType': 'text/plain' }],
    ['VIEW', { 'android:scheme': 'geo' }],
  ])('receives %s intents with %j', (action, data) => {
    expect(android.manifest.manifest.application[0].activity[0]['intent-filter']).toContainEqual(
      expect.objectContaining({
        action: [{ $: { 'android:name': `android.intent.action.${action}` } }],
        data: expect.arrayContaining([{ $: data }]),
      }),
    );
  });

  it('forces right to left', () => {
    expect(android.strings.resources.string).toContainEqual({
      $: expect.objectContaining({ name: 'ExpoLocalization_forcesRTL' }),
      _: 'true',
    });
  });
});

describe('iOS', () => {
  it('has an Arabic usage description for each protected API that it links', () => {
    const usageKeys = Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'));
    expect(usageKeys.map((key) => [key, hasArabicLetter(ios.infoPlist[key])])).toEqual([
      ['NSLocationAlwaysAndWhenInUseUsageDescription', true],
      ['NSLocationWhenInUseUsageDescription', true],
      ['NSMotionUsageDescription', true],
    ]);
  });

  it('has the background modes of speech, location and the periodic task', () => {
    expect(ios.infoPlist.UIBackgroundModes.sort()).toEqual(['audio', 'fetch', 'location', 'processing']);
  });

  it("has only the entitlement of the share extension's app group", () => {
    expect(ios.entitlements).toEqual({ 'com.apple.security.application-groups': ['group.app.darbak'] });
  });

  it('forces right to left', () => {
    expect(ios.infoPlist.ExpoLocalization_forcesRTL).toBe(true);
  });
});
