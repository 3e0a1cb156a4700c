import * as v from 'valibot';
import { IdSchema, TimestampSchema } from './primitives';

const HeadingSchema = v.object({ text: v.string(), hint: v.optional(v.string()) });
export type Heading = v.InferOutput<typeof HeadingSchema>;

export const TemplateSchema = v.object({
  id: IdSchema,
  name: v.string(),
  headings: v.pipe(v.array(HeadingSchema), v.nonEmpty()),
  builtin: v.boolean(),
  createdAt: TimestampSchema,
  updatedAt: TimestampSchema,
});
export type Template = v.InferOutput<typeof TemplateSchema>;
