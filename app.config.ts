import type { ConfigContext, ExpoConfig } from 'expo/config';

/** Adds to app.json whether this build may use plain HTTP, for both systems and the app itself. */
export default function configure({ config }: ConfigContext): Partial<ExpoConfig> {
  const setting = process.env.DIGEST_ALLOW_HTTP || 'off';
  if (setting !== 'on' && setting !== 'off') {
    throw new Error(`DIGEST_ALLOW_HTTP must be "on" or "off", not "${setting}"`);
  }
  const allowHttp = setting === 'on';
  const infoPlist = {
    ...config.ios?.infoPlist,
    NSAppTransportSecurity: { NSAllowsLocalNetworking: allowHttp },
  };
  return {
    ...config,
    ios: { ...config.ios, infoPlist },
    plugins: [
      ...(config.plugins ?? []),
      ['expo-build-properties', { android: { usesCleartextTraffic: allowHttp } }],
    ],
    extra: { ...config.extra, allowHttp },
  };
}
