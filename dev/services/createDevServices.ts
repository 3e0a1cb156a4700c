import { createWriter } from '@preread/core/writer';
import type { Services } from '@/services';
import { createEngine, type RuleEngineOptions } from '../engine';
import { switchStore } from '../switchStore';
import { createBrowserFiles } from './browserFiles';
import { browserSystem } from './browserSystem';
import { indexedDbStore } from './indexedDbStore';
import { createLocalBilling } from './localBilling';
import { createScriptedDictation } from './scriptedRecognizer';
import { SheetMenu } from './SheetMenu';
import { showSystemSheet } from './systemSheetStore';

const TOKEN_DELAYS_MS = { instant: 0, fast: 5, phone: 33 };

function getRuleEngineOptions(): Partial<RuleEngineOptions> {
  const { modelStatus, modelFault, modelSpeed, platform } = switchStore.getState();
  return {
    status: modelStatus,
    fault: modelFault,
    tokenDelayMs: TOKEN_DELAYS_MS[modelSpeed],
    supportsGuidedOutput: platform === 'ios',
    onDownload: () => switchStore.setState({ modelStatus: 'available' }),
  };
}

export function createDevServices(modelUrl: string | undefined) {
  return {
    keyValueStore: indexedDbStore,
    languageModel: createWriter(createEngine(modelUrl, getRuleEngineOptions)),
    dictation: createScriptedDictation({
      getPermission: () => switchStore.getState().microphone,
      isLocaleInstalled: () => switchStore.getState().speechLanguage === 'installed',
      subscribeToLifecycle: browserSystem.subscribeToLifecycle,
    }),
    billing: createLocalBilling(switchStore, async () => {
      await showSystemSheet({
        title: 'Subscriptions',
        text: "A phone opens the store's subscription page. Here, use the dev panel.",
      });
    }),
    clipboard: {
      readText: () => navigator.clipboard.readText().catch(() => ''),
      writeText: (text) => navigator.clipboard.writeText(text),
    },
    mailComposer: {
      async composeEmail({ subject, body }, recipient) {
        if (switchStore.getState().mailAccount === 'missing') return false;
        await showSystemSheet({
          title: 'New email',
          fields: { To: recipient ?? '', Subject: subject },
          text: body,
        });
        return true;
      },
    },
    shareSheet: {
      async shareText({ subject, body }) {
        await showSystemSheet({ title: 'Share sheet', fields: { Subject: subject }, text: body });
      },
    },
    files: createBrowserFiles(),
    deviceLock: {
      isEnrolled: async () => switchStore.getState().screenLock === 'enrolled',
      authenticateOwner: (promptMessage) =>
        showSystemSheet({
          title: 'Screen lock',
          text: promptMessage,
          confirmLabel: 'Authenticate',
        }),
      // A browser has no app switcher.
      setAppSwitcherProtection: async () => {},
    },
    system: browserSystem,
    Menu: SheetMenu,
  } satisfies Services;
}
