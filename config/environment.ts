// Expo inlines `process.env.EXPO_PUBLIC_*` at build time, and only when it is written out in full.

export function readApiUrl(): string {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL?.trim();
  if (!apiUrl) {
    throw new Error('EXPO_PUBLIC_API_URL was not set when this app was built');
  }
  return apiUrl.replace(/\/+$/, '');
}

export function readBugsnagApiKey(): string | null {
  return process.env.EXPO_PUBLIC_BUGSNAG_API_KEY?.trim() || null;
}
