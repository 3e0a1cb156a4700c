import type {
  ExpoSpeechRecognitionNativeEventMap,
  ExpoSpeechRecognitionOptions,
} from 'expo-speech-recognition';
import type { System, Unsubscribe } from '@/services';

export type RecognizerEvents = ExpoSpeechRecognitionNativeEventMap;

/** The subset of expo-speech-recognition's native module that dictation uses. */
export interface Recognizer {
  start(options: ExpoSpeechRecognitionOptions): void;
  stop(): void;
  abort(): void;
  getStateAsync(): Promise<'inactive' | 'starting' | 'recognizing' | 'stopping'>;
  getSupportedLocales(options: Record<string, never>): Promise<{ installedLocales: string[] }>;
  requestMicrophonePermissionsAsync(): Promise<{ granted: boolean }>;
  addListener<Name extends keyof RecognizerEvents>(
    eventName: Name,
    listener: (event: RecognizerEvents[Name]) => void,
  ): { remove(): void };
}

/** The recognizer, and the platform facts that it does not report itself. */
export interface DictationHost extends Pick<System, 'regionCode' | 'subscribeToLifecycle'> {
  recognizer: Recognizer;
  /** True before iOS 18, where a pause resets the transcript without a final result. */
  omitsFinalResults: boolean;
  /** False where the recognizer could send audio to a server. */
  hasOnDeviceRecognizer(): boolean;
  /** For Android, whose recognizer does not report phone calls. */
  subscribeToCalls(listener: () => void): Unsubscribe;
  releaseAudioSession(): void;
}
