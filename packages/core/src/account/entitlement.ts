import type { Entitlement } from '../records';

/** Milliseconds from `now` until Pro expires, or zero when Pro is not active. */
export function getRemainingProMs(entitlement: Entitlement | null, now: Date): number {
  if (!entitlement?.isPro || entitlement.expiresAt === null) return 0;
  return Math.max(0, Date.parse(entitlement.expiresAt) - now.getTime());
}
