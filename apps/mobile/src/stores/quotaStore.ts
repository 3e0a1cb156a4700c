import { getNextMonthStart, getRemainingCount, getUsedCount } from '@preread/core/account';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { StoreContext } from './context';

export interface QuotaState {
  /** Memos first generated in the current local month, with or without Pro. */
  usedCount: number;
  /** What a free user has left this month. */
  remainingCount: number;
  /** Recomputes both counts for the current time. */
  refreshQuota(): void;
}

export function createQuotaStore({ database, createTimer }: StoreContext): StoreApi<QuotaState> {
  const { usage } = database.tables;
  const rolloverTimer = createTimer(refreshQuota);

  function getCounts(now: Date) {
    return {
      usedCount: getUsedCount(usage.getRecord(), now),
      remainingCount: getRemainingCount(usage.getRecord(), now),
    };
  }

  function refreshQuota(): void {
    const now = new Date();
    store.setState(getCounts(now));
    rolloverTimer.restart(getNextMonthStart(now).getTime() - now.getTime());
  }

  const store = createStore<QuotaState>(() => ({ ...getCounts(new Date()), refreshQuota }));
  usage.subscribe(refreshQuota);
  return store;
}
