import * as v from 'valibot';

export const IdSchema = v.pipe(v.string(), v.uuid());
/** ISO 8601 in UTC, as `Date.toISOString` writes it, so timestamps compare as strings. */
export const TimestampSchema = v.pipe(v.string(), v.isoTimestamp());
/** `YYYY-MM` in local time. */
export const MonthSchema = v.pipe(v.string(), v.regex(/^\d{4}-(0[1-9]|1[0-2])$/));
export const CountSchema = v.pipe(v.number(), v.integer(), v.minValue(0));
