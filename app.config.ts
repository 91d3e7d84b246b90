import type { ConfigContext, ExpoConfig } from 'expo/config';
import { withEntitlementsPlist } from 'expo/config-plugins';

/** expo-notifications always adds the push entitlement, but reminders are local notifications. */
function removePushEntitlement(config: ExpoConfig): ExpoConfig {
  return withEntitlementsPlist(config, (entitlementsConfig) => {
    delete entitlementsConfig.modResults['aps-environment'];
    return entitlementsConfig;
  });
}

/** Both platforms block plain HTTP in a release build, so the app could not reach its server. */
function requireHttpsApiUrl(): void {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL ?? '';
  if (!apiUrl.startsWith('https://')) {
    throw new Error(`EXPO_PUBLIC_API_URL must start with https:// for a build, got "${apiUrl}"`);
  }
}

/** Extends app.json with the parts that need code. */
export default function createAppConfig({ config }: ConfigContext): ExpoConfig {
  if (process.env.EAS_BUILD === 'true') {
    requireHttpsApiUrl();
  }
  // ConfigContext makes every key optional; app.json defines the required ones.
  return removePushEntitlement(config as ExpoConfig);
}
