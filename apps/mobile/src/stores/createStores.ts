import type { LifecycleState, Services, Unsubscribe } from '@/services';
import { Database, Timer } from '@/storage';
import { createAdviceStore } from './adviceStore';
import type { StoreContext } from './context';
import { createDataStore } from './dataStore';
import { createEntitlementStore } from './entitlementStore';
import { createGenerationStore } from './generationStore';
import { createLibraryStore } from './libraryStore';
import { createLockStore } from './lockStore';
import { createModelStore } from './modelStore';
import { createQuotaStore } from './quotaStore';
import { createSettingsStore } from './settingsStore';
import { createStorageHealthStore } from './storageHealthStore';
import { createTemplatesStore } from './templatesStore';
import { createToastStore } from './toastStore';

/** Builds the app's stores. They share no state with another call, and do nothing until `start`. */
export function createStores(services: Services) {
  const database = new Database(services.keyValueStore);
  const timers: Timer[] = [];
  let subscriptions: Unsubscribe[] = [];
  let isDisposed = false;

  const context: StoreContext = {
    services,
    database,
    createTimer(callback) {
      const timer = new Timer(callback);
      timers.push(timer);
      return {
        restart(delayMs) {
          if (!isDisposed) timer.restart(delayMs);
        },
      };
    },
  };
  const toast = createToastStore(context);
  const storageHealth = createStorageHealthStore(context, openStorage);
  const settings = createSettingsStore(context);
  const lock = createLockStore(context, settings);
  const templates = createTemplatesStore(context, settings);
  const quota = createQuotaStore(context);
  const entitlement = createEntitlementStore(context);
  const library = createLibraryStore(context);
  const model = createModelStore(context, library);
  const generation = createGenerationStore(context, { library, model, entitlement, quota });
  const advice = createAdviceStore(context, { library, generation });
  const data = createDataStore(context, { settings, entitlement, generation });

  async function openStorage(): Promise<void> {
    await database.open();
    // Finishes a commit that a kill or a failed write left incomplete.
    void database.save();
    void library.getState().loadOlderMemos();
    void entitlement.getState().verifyEntitlement();
  }

  function handleLifecycleChange(state: LifecycleState): void {
    lock.getState().handleLifecycleChange(state);
    // iOS can kill an `inactive` app from the app switcher, so every change saves.
    void database.save();
    if (state === 'background') generation.getState().interruptTask();
    if (state !== 'active') return;
    quota.getState().refreshQuota();
    void model.getState().refreshStatus();
    void entitlement.getState().verifyEntitlement();
  }

  /** Resolves once the first screen can be shown. Never rejects: see `storageHealth`. */
  async function start(): Promise<void> {
    isDisposed = false;
    subscriptions = [
      services.system.subscribeToLifecycle(handleLifecycleChange),
      services.system.subscribeToConnectivity(entitlement.getState().setConnectivity),
      services.billing.subscribe(() => void entitlement.getState().verifyEntitlement()),
    ];
    void model.getState().refreshStatus();
    await openStorage();
  }

  /** Stops all timers, listeners and writes. Like a kill, it saves nothing. */
  function dispose(): void {
    isDisposed = true;
    database.close();
    generation.getState().cancelTask();
    subscriptions.forEach((unsubscribe) => unsubscribe());
    timers.forEach((timer) => timer.cancel());
  }

  return {
    toast,
    storageHealth,
    settings,
    lock,
    templates,
    quota,
    entitlement,
    library,
    model,
    generation,
    advice,
    data,
    start,
    dispose,
  };
}

export type Stores = ReturnType<typeof createStores>;
export type StoreName = Exclude<keyof Stores, 'start' | 'dispose'>;
