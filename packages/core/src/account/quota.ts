import type { UsageCounter } from '../records';

export const FREE_MEMOS_PER_MONTH = 3;

/** `YYYY-MM` in the phone's time zone. */
export function getLocalMonth(date: Date): string {
  return `${date.getFullYear()}-${String(date.getMonth() + 1).padStart(2, '0')}`;
}

export function getNextMonthStart(now: Date): Date {
  return new Date(now.getFullYear(), now.getMonth() + 1, 1);
}

/** The memos counted in the month of `now`. A counter of another month counts as zero. */
export function getUsedCount(usage: UsageCounter | null, now: Date): number {
  return usage?.month === getLocalMonth(now) ? usage.count : 0;
}

export function getRemainingCount(usage: UsageCounter | null, now: Date): number {
  return Math.max(0, FREE_MEMOS_PER_MONTH - getUsedCount(usage, now));
}

export function incrementUsage(usage: UsageCounter | null, now: Date): UsageCounter {
  return { month: getLocalMonth(now), count: getUsedCount(usage, now) + 1 };
}
