import {
  CoachQuestionSchema,
  EntitlementSchema,
  MemoSchema,
  MemoVersionSchema,
  ReviewSchema,
  SettingsSchema,
  TemplateSchema,
  ToughQuestionSetSchema,
  UsageCounterSchema,
} from '@preread/core/records';
import type { KeyValueStore } from '@/services';
import { Collection } from './collection';
import { SingleRecord } from './singleRecord';

/** More than a tablet's Home shows without scrolling. */
const LAUNCH_MEMO_COUNT = 12;

export function createTables(keyValueStore: KeyValueStore) {
  return {
    memos: new Collection(keyValueStore, { name: 'memos', schema: MemoSchema }),
    versions: new Collection(keyValueStore, {
      name: 'versions',
      schema: MemoVersionSchema,
      getParentId: (version) => version.memoId,
    }),
    coachQuestions: new Collection(keyValueStore, {
      name: 'coachQuestions',
      schema: CoachQuestionSchema,
      getParentId: (question) => question.memoId,
    }),
    reviews: new Collection(keyValueStore, {
      name: 'reviews',
      schema: ReviewSchema,
      getParentId: (review) => review.versionId,
    }),
    questionSets: new Collection(keyValueStore, {
      name: 'questionSets',
      schema: ToughQuestionSetSchema,
      getParentId: (questionSet) => questionSet.versionId,
    }),
    templates: new Collection(keyValueStore, { name: 'templates', schema: TemplateSchema }),
    usage: new SingleRecord('usage', UsageCounterSchema),
    entitlement: new SingleRecord('entitlement', EntitlementSchema),
    settings: new SingleRecord('settings', SettingsSchema),
  };
}

export type Tables = ReturnType<typeof createTables>;

/** Reads what the first screen needs, which does not grow with the library. */
export async function loadLaunchRecords({ memos, templates }: Tables): Promise<void> {
  await Promise.all([memos.loadLatest(LAUNCH_MEMO_COUNT), templates.loadAll()]);
}
