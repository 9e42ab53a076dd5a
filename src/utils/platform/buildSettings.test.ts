import { execFileSync } from 'node:child_process';
import { expect, it } from 'vitest';

/** What `expo prebuild` would write into the native projects, by Expo's own config plugins. */
function plainHttpIn(setting) {
  const output = execFileSync('npx', ['expo', 'config', '--type', 'introspect', '--json'], {
    env: { ...process.env, DIGEST_ALLOW_HTTP: setting, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: 'pipe',
  });
  const { extra, _internal } = JSON.parse(output.toString());
  const { android, ios } = _internal.modResults;
  return {
    app: extra.allowHttp,
    android: android.manifest.manifest.application[0].$['android:usesCleartextTraffic'],
    ios: ios.infoPlist.NSAppTransportSecurity,
  };
}

it.each([
  ['', false],
  ['on', true],
])(
  'with DIGEST_ALLOW_HTTP=%s, both systems and the app allow plain HTTP: %s',
  (setting, allowed) => {
    expect(plainHttpIn(setting)).toEqual({
      app: allowed,
      android: String(allowed),
      ios: { NSAllowsLocalNetworking: allowed },
    });
  },
);

it('refuses a setting that it does not know', () => {
  expect(() => plainHttpIn('yes')).toThrow('DIGEST_ALLOW_HTTP must be "on" or "off"');
});
