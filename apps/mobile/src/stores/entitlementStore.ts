import { getRemainingProMs } from '@preread/core/account';
import type { Entitlement } from '@preread/core/records';
import { createStore, type StoreApi } from 'zustand/vanilla';
import {
  BillingError,
  type BillingErrorCode,
  type Product,
  type StoreEntitlement,
} from '@/services';
import type { StoreContext } from './context';

/** A call made while another purchase or restore is running resolves to `cancelled`. */
export type PurchaseOutcome = 'purchased' | BillingErrorCode;
export type RestoreOutcome = 'restored' | 'nothingToRestore' | BillingErrorCode;

export interface EntitlementState {
  /** Turns false at `expiresAt`, also offline and while the app is open. */
  isPro: boolean;
  /** The cached answer of the store. */
  entitlement: Entitlement | null;
  isConnected: boolean;
  products: readonly Product[];
  productsStatus: 'loading' | 'loaded' | 'unavailable';
  activeOperation: 'purchase' | 'restore' | null;
  /** A purchase awaits approval or payment. */
  isPurchasePending: boolean;
  /** Runs again by itself when it has failed and the connection returns. */
  loadProducts(): Promise<void>;
  purchaseProduct(productId: string): Promise<PurchaseOutcome>;
  restorePurchases(): Promise<RestoreOutcome>;
  /** Keeps the cached entitlement when the store cannot be asked. */
  verifyEntitlement(): Promise<void>;
  setConnectivity(isConnected: boolean): void;
}

export function createEntitlementStore(context: StoreContext): StoreApi<EntitlementState> {
  const { billing } = context.services;
  const table = context.database.tables.entitlement;
  const expiryTimer = context.createTimer(() => void verifyEntitlement());
  /** Orders answers by when they were known to be true: a verify's start, a purchase's end. */
  let sequenceNumber = 0;
  let appliedSequenceNumber = 0;

  function publishEntitlement(): void {
    const entitlement = table.getRecord();
    const remainingMs = getRemainingProMs(entitlement, new Date());
    const isPro = remainingMs > 0;
    store.setState(({ isPurchasePending }) => ({
      entitlement,
      isPro,
      isPurchasePending: isPurchasePending && !isPro,
    }));
    if (isPro) expiryTimer.restart(remainingMs);
  }

  async function applyAnswer(answer: StoreEntitlement, answerSequenceNumber: number) {
    if (answerSequenceNumber < appliedSequenceNumber) return;
    appliedSequenceNumber = answerSequenceNumber;
    table.setRecord({ ...answer, lastVerifiedAt: new Date().toISOString() });
    await context.database.save();
  }

  async function verifyEntitlement(): Promise<void> {
    publishEntitlement();
    const startSequenceNumber = ++sequenceNumber;
    const answer = await billing.verify().catch(() => null);
    if (answer) await applyAnswer(answer, startSequenceNumber);
  }

  /** Resolves to the error's code, or to null when the store answered. */
  async function runOperation(
    activeOperation: 'purchase' | 'restore',
    askStore: () => Promise<StoreEntitlement>,
  ): Promise<BillingErrorCode | null> {
    if (store.getState().activeOperation) return 'cancelled';
    store.setState({ activeOperation });
    try {
      const answer = await askStore();
      await applyAnswer(answer, ++sequenceNumber);
      return null;
    } catch (error) {
      const code = error instanceof BillingError ? error.code : 'failed';
      if (code === 'pending') store.setState(({ isPro }) => ({ isPurchasePending: !isPro }));
      return code;
    } finally {
      store.setState({ activeOperation: null });
    }
  }

  const store = createStore<EntitlementState>((set, get) => ({
    isPro: false,
    entitlement: null,
    isConnected: true,
    products: [],
    productsStatus: 'loading',
    activeOperation: null,
    isPurchasePending: false,
    verifyEntitlement,
    async loadProducts() {
      set({ productsStatus: 'loading' });
      const products = await billing.getProducts().catch(() => []);
      set({ products, productsStatus: products.length > 0 ? 'loaded' : 'unavailable' });
    },
    async purchaseProduct(productId) {
      const errorCode = await runOperation('purchase', () => billing.purchase(productId));
      return errorCode ?? (get().isPro ? 'purchased' : 'failed');
    },
    async restorePurchases() {
      const errorCode = await runOperation('restore', () => billing.restore());
      return errorCode ?? (get().isPro ? 'restored' : 'nothingToRestore');
    },
    setConnectivity(isConnected) {
      const hasReconnected = isConnected && !get().isConnected;
      set({ isConnected });
      if (!hasReconnected) return;
      void verifyEntitlement();
      if (get().productsStatus === 'unavailable') void get().loadProducts();
    },
  }));
  table.subscribe(publishEntitlement);
  return store;
}
