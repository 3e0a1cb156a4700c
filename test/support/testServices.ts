import { randomUUID } from 'node:crypto';
import { createWriter } from '@preread/core/writer';
import { createStore } from 'zustand';
import type { LifecycleState, Services } from '@/services';
import { createRuleEngine } from '../../dev/engine';
import { createLocalBilling } from '../../dev/services/localBilling';
import { SheetMenu } from '../../dev/services/SheetMenu';
import { DEFAULT_SWITCH_VALUES, type SwitchValues } from '../../dev/switches';
import { createCannedModel } from './cannedModel';
import { MemoryKeyValueStore } from './memoryKeyValueStore';
import { createScriptedDictation } from './scriptedDictation';

/** A phone's services. The model answers from its queue, or else through the rule engine. */
export function createTestServices(switchValues: Partial<SwitchValues> = {}) {
  const switches = createStore<SwitchValues>(() => ({ ...DEFAULT_SWITCH_VALUES, ...switchValues }));
  const lifecycle = createStore<LifecycleState>(() => 'active');
  const services = {
    keyValueStore: new MemoryKeyValueStore(),
    languageModel: createCannedModel(createWriter(createRuleEngine())),
    dictation: createScriptedDictation(),
    billing: createLocalBilling(switches, jest.fn().mockResolvedValue(undefined)),
    clipboard: {
      readText: jest.fn().mockResolvedValue(''),
      writeText: jest.fn().mockResolvedValue(undefined),
    },
    mailComposer: {
      composeEmail: jest.fn(async () => switches.getState().mailAccount === 'present'),
    },
    shareSheet: { shareText: jest.fn().mockResolvedValue(undefined) },
    files: {
      pickFile: jest.fn().mockResolvedValue(null),
      shareJsonFile: jest.fn().mockResolvedValue(undefined),
      sharePdf: jest.fn().mockResolvedValue(undefined),
      deleteCachedFiles: jest.fn().mockResolvedValue(undefined),
    },
    deviceLock: {
      isEnrolled: async () => switches.getState().screenLock === 'enrolled',
      authenticateOwner: jest.fn().mockResolvedValue(true),
      setAppSwitcherProtection: jest.fn().mockResolvedValue(undefined),
    },
    system: {
      platform: switches.getState().platform,
      appVersion: '1.0.0',
      regionCode: 'GB',
      generateUuid: () => randomUUID(),
      setAppearance: jest.fn(),
      openSettings: jest.fn().mockResolvedValue(undefined),
      acquireWakeLock: jest.fn(() => jest.fn()),
      subscribeToLifecycle: (listener) => lifecycle.subscribe((state) => listener(state)),
      subscribeToConnectivity(listener) {
        listener(switches.getState().network === 'online');
        return switches.subscribe(({ network }) => listener(network === 'online'));
      },
    },
    Menu: SheetMenu,
  } satisfies Services;
  return { ...services, switches, lifecycle };
}

export type TestServices = ReturnType<typeof createTestServices>;
