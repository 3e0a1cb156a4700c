import { randomUUID } from 'node:crypto';
import type { Library } from '@preread/core/backup';
import {
  TOUGH_QUESTION_COUNT,
  type CoachQuestion,
  type Memo,
  type MemoVersion,
  type Review,
  type Template,
  type ToughQuestionSet,
} from '@preread/core/records';
import type { KeyValueStore } from '@/services';
import { Database, loadLibrary, putLibrary, type Tables } from '@/storage';
import {
  createBlankDraft,
  getBuiltinFormatFields,
  getCurrentVersionFields,
  getDraftPreview,
} from '@/stores/memoFields';

const TIMESTAMP = '2026-03-02T09:00:00.000Z';
const NOTES = 'Revenue was 4.2M in March.\nThe board is asked to approve 1.5M by 14 April.';

export function buildDraft(overrides: Partial<Memo> = {}): Memo {
  const { notes = NOTES, language = 'en' } = overrides;
  return {
    ...createBlankDraft(randomUUID(), getBuiltinFormatFields('board-update', language), language),
    ...getDraftPreview(notes),
    notes,
    createdAt: TIMESTAMP,
    updatedAt: TIMESTAMP,
    ...overrides,
  };
}

export function buildVersion(overrides: Partial<MemoVersion> = {}): MemoVersion {
  return {
    id: randomUUID(),
    memoId: randomUUID(),
    parentVersionId: null,
    source: 'generate',
    language: 'en',
    title: 'Revenue reached 4.2M',
    sections: [{ heading: 'Summary', body: 'Revenue was 4.2M in March.' }],
    flags: [],
    resolutions: [],
    authoredSentences: [],
    wordCount: 9,
    createdAt: TIMESTAMP,
    ...overrides,
  };
}

/** The counted memo whose current version is `version`. */
export function buildMemo(version: MemoVersion, overrides: Partial<Memo> = {}): Memo {
  return buildDraft({
    id: version.memoId,
    language: version.language,
    countedMonth: '2026-03',
    ...getCurrentVersionFields(version),
    ...overrides,
  });
}

export function buildTemplate(overrides: Partial<Template> = {}): Template {
  return {
    id: randomUUID(),
    name: 'Gate review',
    headings: [{ text: 'Verdict', hint: 'Pass or fail, and why.' }, { text: 'Evidence' }],
    builtin: false,
    createdAt: TIMESTAMP,
    updatedAt: TIMESTAMP,
    ...overrides,
  };
}

function buildCoachQuestion(memoId: string): CoachQuestion {
  return {
    id: randomUUID(),
    memoId,
    factKey: 'cash',
    question: 'How much cash is there?',
    reason: 'No cash balance stated',
    answer: null,
    state: 'open',
  };
}

export function buildReview(versionId: string): Review {
  return {
    id: randomUUID(),
    versionId,
    overall: 70,
    ask: 8,
    evidence: 7,
    risks: 6,
    checks: [{ category: 'ask', label: 'Names a date', sentence: null, isPassed: false }],
    suggestions: [
      {
        id: 'askDate',
        text: 'Put a date on the ask',
        sectionIndex: 0,
        target: 'Revenue was 4.2M in March.',
        replacement: 'Revenue was 4.2M in March. Deadline: […].',
        question: 'By when do you need the decision?',
        applied: false,
      },
    ],
  };
}

function buildQuestionSet(versionId: string): ToughQuestionSet {
  const item = {
    question: 'What was revenue?',
    answer: 'Revenue was 4.2M.',
    isAnswered: true,
    flags: [],
  };
  return {
    id: randomUUID(),
    versionId,
    items: Array(TOUGH_QUESTION_COUNT).fill(item),
    askedKeys: ['evidence:0'],
  };
}

export function buildLibrary(records: Partial<Library> = {}): Library {
  return {
    memos: [],
    versions: [],
    templates: [],
    coachQuestions: [],
    reviews: [],
    questionSets: [],
    ...records,
  };
}

/** One template, and `memoCount` memos that each have versions and every kind of advice. */
export function buildFullLibrary(memoCount = 1, versionsPerMemo = 1): Library {
  const library = buildLibrary({ templates: [buildTemplate()] });
  for (let memoIndex = 0; memoIndex < memoCount; memoIndex += 1) {
    let version = buildVersion();
    library.versions.push(version);
    for (let versionIndex = 1; versionIndex < versionsPerMemo; versionIndex += 1) {
      version = buildVersion({
        memoId: version.memoId,
        parentVersionId: version.id,
        source: 'tighten',
      });
      library.versions.push(version);
    }
    const updatedAt = new Date(Date.parse(TIMESTAMP) + memoIndex * 1000).toISOString();
    library.memos.push(buildMemo(version, { updatedAt }));
    library.coachQuestions.push(buildCoachQuestion(version.memoId));
    library.reviews.push(buildReview(version.id));
    library.questionSets.push(buildQuestionSet(version.id));
  }
  return library;
}

/** Stores `records` as the app would. `changeTables` can set the usage, entitlement or settings. */
export async function seedStorage(
  keyValueStore: KeyValueStore,
  records: Partial<Library>,
  changeTables?: (tables: Tables) => void,
): Promise<void> {
  const database = new Database(keyValueStore);
  await database.open();
  await loadLibrary(database.tables);
  putLibrary(database.tables, buildLibrary(records));
  changeTables?.(database.tables);
  const isSaved = await database.save();
  database.close();
  if (!isSaved) throw new Error(`Seeding failed with status "${database.status.getState()}".`);
}
