import type { Services } from '@/services';
import type { Database, Timer } from '@/storage';

/** What `createStores` hands to each store. */
export interface StoreContext {
  services: Services;
  database: Database;
  /** The timer stops when the stores are disposed. */
  createTimer(callback: () => void): Pick<Timer, 'restart'>;
}
