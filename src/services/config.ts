export interface BackendConfig {
  projectId: string;
  apiKey: string;
  appId: string;
  /** The machine that runs the Firebase emulators. Without it, the app talks to the real project. */
  emulatorHost?: string;
}

function requireVariable(name: string, value: string | undefined): string {
  if (!value?.trim()) throw new Error(`The environment variable ${name} is not set. See .env.example.`);
  return value.trim();
}

/** Expo inlines each variable at build time, which works only when its name is written out in full. */
export function readConfig(): { mapboxToken: string; backend: BackendConfig } {
  return {
    mapboxToken: requireVariable('EXPO_PUBLIC_MAPBOX_TOKEN', process.env.EXPO_PUBLIC_MAPBOX_TOKEN),
    backend: {
      projectId: requireVariable('EXPO_PUBLIC_FIREBASE_PROJECT_ID', process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID),
      apiKey: requireVariable('EXPO_PUBLIC_FIREBASE_API_KEY', process.env.EXPO_PUBLIC_FIREBASE_API_KEY),
      appId: requireVariable('EXPO_PUBLIC_FIREBASE_APP_ID', process.env.EXPO_PUBLIC_FIREBASE_APP_ID),
      emulatorHost: process.env.EXPO_PUBLIC_EMULATOR_HOST?.trim() || undefined,
    },
  };
}
