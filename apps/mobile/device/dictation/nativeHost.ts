import { ExpoSpeechRecognitionModule } from 'expo-speech-recognition';
import { Platform } from 'react-native';
import { callMonitor } from '../../modules/call-monitor';
import { system } from '../system';
import type { DictationHost } from './recognizer';

const FIRST_IOS_VERSION_WITH_FINAL_RESULTS = 18;
/** Android 13. Earlier versions treat on-device recognition as a preference only. */
const FIRST_API_LEVEL_WITH_STRICT_RECOGNIZER = 33;

const isIos = Platform.OS === 'ios';
/** The major version on iOS, and the API level on Android. */
const osVersion = Number.parseInt(String(Platform.Version), 10);

export const nativeDictationHost: DictationHost = {
  recognizer: ExpoSpeechRecognitionModule,
  regionCode: system.regionCode,
  subscribeToLifecycle: system.subscribeToLifecycle,
  omitsFinalResults: isIos && osVersion < FIRST_IOS_VERSION_WITH_FINAL_RESULTS,

  hasOnDeviceRecognizer() {
    // On iOS, support depends on the locale, and the library's patch enforces it.
    if (isIos) return true;
    return (
      osVersion >= FIRST_API_LEVEL_WITH_STRICT_RECOGNIZER &&
      ExpoSpeechRecognitionModule.supportsOnDeviceRecognition()
    );
  },

  subscribeToCalls(listener) {
    const subscription = callMonitor?.addListener('onCall', listener);
    return () => subscription?.remove();
  },

  releaseAudioSession() {
    if (!isIos) return;
    try {
      ExpoSpeechRecognitionModule.setAudioSessionActiveIOS(false, {
        notifyOthersOnDeactivation: true,
      });
    } catch {
      // Deactivation throws when a call already owns the audio session.
    }
  },
};
