import type { ExpoConfig } from 'expo/config';

const APP_ID = 'app.preread.memo';
const ICON_BACKGROUND_COLOR = '#FAFAF8';
/** The minimum versions for ML Kit's Prompt API. */
const KOTLIN_VERSION = '2.2.21';
const MIN_ANDROID_SDK_VERSION = 26;

const config: ExpoConfig = {
  name: 'Preread',
  slug: 'preread',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  updates: { enabled: false },
  ios: {
    bundleIdentifier: APP_ID,
    buildNumber: '1',
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: { RCTAsyncStorageExcludeFromBackup: true },
    privacyManifests: { NSPrivacyTracking: false, NSPrivacyCollectedDataTypes: [] },
  },
  android: {
    package: APP_ID,
    versionCode: 1,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: ICON_BACKGROUND_COLOR,
    },
    // DETECT_SCREEN_CAPTURE must stay: expo-screen-capture crashes on Android 14 without it.
    blockedPermissions: [
      'android.permission.INTERNET',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.READ_MEDIA_IMAGES',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.VIBRATE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  plugins: [
    [
      'expo-build-properties',
      { android: { minSdkVersion: MIN_ANDROID_SDK_VERSION, kotlinVersion: KOTLIN_VERSION } },
    ],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-light.png',
        imageWidth: 160,
        backgroundColor: '#F2F2F7',
        dark: { image: './assets/splash-dark.png', backgroundColor: '#000000' },
      },
    ],
    [
      'expo-speech-recognition',
      {
        microphonePermission:
          'Preread listens only while you dictate notes. Your voice is not recorded and stays on this device.',
        speechRecognitionPermission:
          'Preread turns your dictation into text on this device. Nothing is sent to a server.',
      },
    ],
    [
      'expo-local-authentication',
      { faceIDPermission: 'Preread uses Face ID to unlock your memos.' },
    ],
    ['./plugins/withKotlinCompiler.ts', { version: KOTLIN_VERSION }],
    ['./plugins/withStorageLimit.ts', { megabytes: 1024 }],
    './plugins/withDataExtractionRules.ts',
    './plugins/withDebugInternetPermission.ts',
  ],
};

export default config;
