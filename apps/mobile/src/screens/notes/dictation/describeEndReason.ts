import type { System } from '@/services';
import type { DictationEndReason } from './useDictationSession';

interface Explanation {
  message: string;
  detail: string;
  action: 'Open Settings' | 'Continue dictating' | null;
}

export function describeEndReason(
  reason: DictationEndReason,
  languageName: string,
  platform: System['platform'],
): Explanation {
  switch (reason) {
    case 'microphoneDenied':
      return {
        message: 'Preread needs the microphone to take dictation.',
        detail:
          'Allow it in Settings. Speech is turned into text on this phone and is never stored.',
        action: 'Open Settings',
      };
    case 'speechDenied':
      return {
        message: 'Speech recognition is turned off.',
        detail:
          'In Settings, allow Speech Recognition for Preread, and turn on Dictation under General, Keyboard.',
        action: 'Open Settings',
      };
    case 'localeNotInstalled':
      return {
        message: `${languageName} isn't installed for on-device dictation.`,
        detail:
          platform === 'ios'
            ? 'Add it in Settings under General, Keyboard, or type instead.'
            : 'Add it in Settings under on-device speech recognition, or type instead.',
        action: null,
      };
    case 'unsupported':
      return {
        message: "This phone can't take dictation offline.",
        detail: 'Preread never sends your voice anywhere, so type or paste your notes instead.',
        action: null,
      };
    case 'interrupted':
      return {
        message: 'Dictation was interrupted.',
        detail: 'What you said so far is in your notes.',
        action: 'Continue dictating',
      };
    case 'failed':
      return {
        message: 'Dictation stopped working.',
        detail: 'Anything that it heard is in your notes.',
        action: 'Continue dictating',
      };
  }
}
