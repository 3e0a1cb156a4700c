import * as v from 'valibot';
import { CountSchema, MonthSchema, TimestampSchema } from './primitives';

export const UsageCounterSchema = v.object({ month: MonthSchema, count: CountSchema });
export type UsageCounter = v.InferOutput<typeof UsageCounterSchema>;

export const EntitlementSchema = v.object({
  isPro: v.boolean(),
  productId: v.nullable(v.string()),
  expiresAt: v.nullable(TimestampSchema),
  lastVerifiedAt: TimestampSchema,
});
export type Entitlement = v.InferOutput<typeof EntitlementSchema>;
