import { randomUUID } from 'node:crypto';
import { setImmediate } from 'node:timers/promises';
import {
  BillingError,
  type Billing,
  type Files,
  type LifecycleState,
  type PickedFile,
  type Services,
  type StoreEntitlement,
  type System,
} from '@/services';
import { createStores, type Stores } from '@/stores';
import { createCannedModel } from './cannedModel';
import { MemoryKeyValueStore } from './memoryKeyValueStore';

export const NOTES = 'Revenue was 4.2M in March.\nThe deal closes on 14 April.';
export const NO_ENTITLEMENT: StoreEntitlement = { isPro: false, productId: null, expiresAt: null };

export function buildProEntitlement(durationMs = 60 * 60 * 1000): StoreEntitlement {
  const expiresAt = new Date(Date.now() + durationMs).toISOString();
  return { isPro: true, productId: 'monthly', expiresAt };
}

/** Runs every pending promise callback, also under fake timers. */
export function flushPromises(): Promise<void> {
  return setImmediate();
}

function createEmitter<T>() {
  const listeners = new Set<(value: T) => void>();
  return {
    subscribe(listener: (value: T) => void) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    emit(value: T): Promise<void> {
      listeners.forEach((listener) => listener(value));
      return flushPromises();
    },
  };
}

/** The real stores over fake services, without React. */
export class StoreHarness {
  readonly keyValueStore: MemoryKeyValueStore;
  readonly languageModel = createCannedModel();
  readonly lifecycle = createEmitter<LifecycleState>();
  readonly connectivity = createEmitter<boolean>();
  readonly billingUpdates = createEmitter<void>();
  /** Null makes the app store unreachable. */
  storeEntitlement: StoreEntitlement | null = NO_ENTITLEMENT;
  pickedFile: PickedFile | null = null;
  cachedFiles: string[] = [];
  wakeLockCount = 0;
  stores: Stores;

  readonly billing: Billing = {
    getProducts: async () => {
      this.askStore();
      return [{ id: 'monthly', title: 'Pro monthly', price: '$9.99', period: 'month' }];
    },
    purchase: async () => {
      this.askStore();
      this.storeEntitlement = buildProEntitlement();
      return this.storeEntitlement;
    },
    restore: async () => this.askStore(),
    verify: async () => this.askStore(),
    openSubscriptionManagement: async () => {},
    subscribe: this.billingUpdates.subscribe,
  };

  private readonly files: Files = {
    pickFile: async () => this.pickedFile,
    shareJsonFile: async (_fileName, json) => void this.cachedFiles.push(json),
    sharePdf: async () => {},
    deleteCachedFiles: async () => void (this.cachedFiles = []),
  };

  private readonly system: System = {
    platform: 'android',
    appVersion: '1.0.0',
    regionCode: null,
    generateUuid: randomUUID,
    setAppearance: () => {},
    openSettings: async () => {},
    acquireWakeLock: () => {
      this.wakeLockCount += 1;
      return () => (this.wakeLockCount -= 1);
    },
    subscribeToLifecycle: this.lifecycle.subscribe,
    subscribeToConnectivity: this.connectivity.subscribe,
  };

  constructor(keyValueStore = new MemoryKeyValueStore()) {
    this.keyValueStore = keyValueStore;
    this.stores = this.createStores();
  }

  get library() {
    return this.stores.library.getState();
  }

  get generation() {
    return this.stores.generation.getState();
  }

  get quota() {
    return this.stores.quota.getState();
  }

  get data() {
    return this.stores.data.getState();
  }

  /** Kills the running app, if any, and starts it on the same storage. */
  async launch(): Promise<this> {
    this.stores.dispose();
    this.stores = this.createStores();
    await this.stores.start();
    await flushPromises();
    return this;
  }

  createDraft(notes = NOTES): string {
    const memoId = this.library.createDraft();
    this.library.updateNotes(memoId, notes);
    return memoId;
  }

  async createGeneratedMemo(notes = NOTES): Promise<string> {
    const memoId = this.createDraft(notes);
    const { status } = await this.generation.generateMemo(memoId);
    if (status !== 'done') throw new Error(`generateMemo resolved with status "${status}".`);
    return memoId;
  }

  setPickedFile(content: string | Uint8Array): void {
    const bytes = Buffer.from(content);
    this.pickedFile = {
      name: 'backup.json',
      byteCount: bytes.length,
      readBytes: async () => bytes,
    };
  }

  private askStore(): StoreEntitlement {
    if (!this.storeEntitlement) throw new BillingError('unavailable');
    return this.storeEntitlement;
  }

  private createStores(): Stores {
    const { keyValueStore, languageModel, billing, files, system } = this;
    const services: Partial<Services> = { keyValueStore, languageModel, billing, files, system };
    // The stores use no other service.
    return createStores(services as Services);
  }
}
