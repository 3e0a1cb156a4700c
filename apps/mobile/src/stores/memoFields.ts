import { applyManualEdit } from '@preread/core/checks';
import {
  BUILTIN_FORMAT_KEYS,
  getFormatHeadings,
  getFormatName,
  isBuiltinFormatKey,
  isUncoveredSection,
  type BuiltinFormatKey,
} from '@preread/core/formats';
import type { Heading, Language, Memo, MemoVersion, Template } from '@preread/core/records';
import { collapseSpaces } from '@preread/core/text';

const MAX_DRAFT_TITLE_LENGTH = 70;
const MAX_EXCERPT_LENGTH = 180;
/** Bounds the work of a keystroke in long notes. */
const PREVIEW_SOURCE_LENGTH = 1000;

type FormatFields = Pick<
  Memo,
  'formatKind' | 'formatKey' | 'formatName' | 'headingsSnapshot' | 'hintsSnapshot'
>;

function getSnapshots(headings: readonly Heading[]) {
  return {
    headingsSnapshot: headings.map(({ text }) => text),
    hintsSnapshot: headings.map(({ hint }) => hint ?? ''),
  };
}

export function getMemoHeadings({ headingsSnapshot, hintsSnapshot }: Memo): Heading[] {
  return headingsSnapshot.map((text, index) => {
    const hint = hintsSnapshot[index];
    return hint ? { text, hint } : { text };
  });
}

export function getBuiltinFormatFields(
  formatKey: BuiltinFormatKey,
  language: Language,
): FormatFields {
  return {
    formatKind: 'builtin',
    formatKey,
    formatName: getFormatName(formatKey),
    ...getSnapshots(getFormatHeadings(formatKey, language)),
  };
}

/** Null when `formatKey` names a deleted template. */
export function findFormatFields(
  formatKey: string,
  language: Language,
  templates: readonly Template[],
): FormatFields | null {
  if (isBuiltinFormatKey(formatKey)) return getBuiltinFormatFields(formatKey, language);
  const template = templates.find(({ id }) => id === formatKey);
  if (!template) return null;
  return {
    formatKind: 'custom',
    formatKey,
    formatName: template.name,
    ...getSnapshots(template.headings),
  };
}

/** False when the author chose another format or language after `version` was written. */
export function isVersionInFormat({ sections }: MemoVersion, format: FormatFields): boolean {
  return sections.map(({ heading }) => heading).join('\n') === format.headingsSnapshot.join('\n');
}

/** A version stores only its headings. Undefined when its template was since edited or deleted. */
export function findVersionFormat(version: MemoVersion, templates: readonly Template[]) {
  return [...BUILTIN_FORMAT_KEYS, ...templates.map(({ id }) => id)]
    .flatMap((formatKey) => findFormatFields(formatKey, version.language, templates) ?? [])
    .find((format) => isVersionInFormat(version, format));
}

/** Recomputes the flags, because the author can change the notes after a version is stored. */
export function recheckVersion(version: MemoVersion, notes: string): MemoVersion {
  return { ...version, ...applyManualEdit(version, version, notes) };
}

/** Collapses white space, and cuts at a word boundary where there is one. */
function truncateText(text: string, maxLength: number): string {
  const characters = [...collapseSpaces(text).trim()];
  if (characters.length <= maxLength) return characters.join('');
  return `${characters.slice(0, maxLength).join('').replace(/ \S*$/, '')}…`;
}

/** A draft's card shows the first line of its notes as the title. */
export function getDraftPreview(notes: string): Pick<Memo, 'title' | 'excerpt'> {
  const lines = notes
    .trimStart()
    .slice(0, PREVIEW_SOURCE_LENGTH)
    .split(/[\r\n]+/)
    .map((line) => line.trim().replace(/^(#+|[-*•>])\s+/, ''));
  const firstLine = lines[0] ?? '';
  const excerptLines = firstLine.length > MAX_DRAFT_TITLE_LENGTH ? lines : lines.slice(1);
  return {
    title: truncateText(firstLine, MAX_DRAFT_TITLE_LENGTH),
    excerpt: truncateText(excerptLines.join(' '), MAX_EXCERPT_LENGTH),
  };
}

/** The fields of a memo that follow its current version. */
export function getCurrentVersionFields(version: MemoVersion) {
  const currentText = version.sections
    .map(({ body }) => body)
    .filter((body) => !isUncoveredSection(body))
    .join('\n');
  return {
    currentVersionId: version.id,
    status: version.source === 'manual' ? 'edited' : 'generated',
    title: version.title,
    excerpt: truncateText(currentText, MAX_EXCERPT_LENGTH),
    currentText,
  } satisfies Partial<Memo>;
}

export function createBlankDraft(id: string, format: FormatFields, language: Language): Memo {
  const createdAt = new Date().toISOString();
  const { formatKind, formatKey, formatName, headingsSnapshot, hintsSnapshot } = format;
  return {
    id,
    title: '',
    excerpt: '',
    currentText: '',
    formatKind,
    formatKey,
    formatName,
    headingsSnapshot,
    hintsSnapshot,
    language,
    notes: '',
    status: 'draft',
    currentVersionId: null,
    countedMonth: null,
    createdAt,
    updatedAt: createdAt,
  };
}
