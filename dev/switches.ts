/** The state of each stand-in. The first option is the default. */
export const SWITCHES = {
  modelStatus: {
    label: 'Model',
    options: ['available', 'disabled', 'deviceNotEligible', 'osTooOld', 'downloadable', 'notReady'],
  },
  modelFault: { label: 'Model fault', options: ['none', 'invalidReply', 'refusal', 'failure'] },
  modelSpeed: { label: 'Model speed', options: ['fast', 'phone', 'instant'] },
  subscription: { label: 'Subscription', options: ['none', 'active', 'expired', 'failing'] },
  purchaseResult: {
    label: 'Next purchase',
    options: ['purchased', 'pending', 'cancelled', 'failed'],
  },
  network: { label: 'Network', options: ['online', 'offline'] },
  microphone: { label: 'Microphone', options: ['granted', 'microphoneDenied', 'speechDenied'] },
  speechLanguage: { label: 'Speech language', options: ['installed', 'missing'] },
  mailAccount: { label: 'Mail account', options: ['present', 'missing'] },
  screenLock: { label: 'Screen lock', options: ['enrolled', 'none'] },
  storage: { label: 'Storage', options: ['working', 'writesFail', 'readsFail'] },
  platform: { label: 'Platform', options: ['ios', 'android'] },
} as const;

export type SwitchName = keyof typeof SWITCHES;
export type SwitchValues = { [Name in SwitchName]: (typeof SWITCHES)[Name]['options'][number] };

export const SWITCH_NAMES = Object.keys(SWITCHES) as SwitchName[];
export const SWITCH_STORAGE_KEY = 'preread-dev-switches';
export const DEFAULT_SWITCH_VALUES = Object.fromEntries(
  SWITCH_NAMES.map((name) => [name, SWITCHES[name].options[0]]),
) as SwitchValues;
