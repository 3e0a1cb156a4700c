import { type Clause, splitClauses } from '../checks/clauses';
import { LIST_MARKER } from '../checks/passages';
import { hasAnyCue } from '../checks/readMemo';
import { type Figure, findFigures } from '../figures';
import { getSectionRoles, isUncoveredSection, type SectionRole } from '../formats';
import { analyzeNotes, type CueKind, detectLanguage, findCues, getKeywords } from '../notes';
import type { CheckedMemo, Language } from '../records';
import { splitSentences } from '../text';
import { toSearchText } from './topics';

/** A line of the notes or a sentence of a memo, so that one set of rules reads both. */
export interface Statement {
  text: string;
  searchText: string;
  languages: readonly Language[];
  cues: ReadonlySet<CueKind>;
  figures: readonly Figure[];
  /** Keyword stems, without those of the figures. */
  stems: readonly string[];
  /** The role of the heading above it. */
  role: SectionRole;
  startsParagraph: boolean;
}

export interface NoteStatement extends Statement {
  importance: number;
  /** The coach question that this line answers. */
  question: string | null;
}

export interface MemoStatement extends Statement {
  sectionIndex: number;
  /** Offsets in the section's body. */
  start: number;
  end: number;
}

export function getClauses({ text, languages }: Pick<Statement, 'text' | 'languages'>): Clause[] {
  return splitClauses(
    { text, start: 0, end: text.length },
    findFigures(text, languages),
    languages,
  );
}

function selectStems(
  keywords: Iterable<string>,
  figures: readonly Figure[],
  languages: readonly Language[],
): string[] {
  const figureStems = getKeywords(figures.map(({ text }) => text).join(' '), languages);
  return [...new Set(keywords)].filter((stem) => !figureStems.includes(stem));
}

function asksForOwner(question: string | null, languages: readonly Language[]): boolean {
  return question !== null && hasAnyCue(findCues(question, languages), ['owner', 'missingOwner']);
}

/** Every line of the notes. A coach answer takes the words of its question, but not the figures. */
export function readNoteStatements(notes: string, memoLanguage: Language): NoteStatement[] {
  const { lines, languages } = analyzeNotes(notes, memoLanguage);
  const headings = [...new Set(lines.map(({ heading }) => heading ?? ''))];
  const roles = getSectionRoles(headings.map((text) => ({ text })));
  let lastQuestion = '';

  return lines.flatMap((line) => {
    if (line.isCoachQuestion) {
      lastQuestion = line.startsParagraph ? line.content : `${lastQuestion} ${line.content}`;
      return [];
    }
    const question = line.isCoachAnswer ? lastQuestion : null;
    const keywords = [...line.keywords, ...getKeywords(question ?? '', languages)];
    return {
      text: line.content,
      searchText: toSearchText(`${question ?? ''} ${line.content}`),
      languages,
      cues: asksForOwner(question, languages) ? new Set([...line.cues, 'owner']) : line.cues,
      figures: line.figures,
      stems: selectStems(keywords, line.figures, languages),
      role: roles[headings.indexOf(line.heading ?? '')] ?? 'other',
      startsParagraph: line.startsParagraph,
      importance: line.importance,
      question,
    };
  });
}

export function getMemoRoles({ sections }: CheckedMemo): SectionRole[] {
  return getSectionRoles(sections.map(({ heading }) => ({ text: heading })));
}

/** A hand edit, or an engine that cannot translate, can leave a memo in another language. */
function detectMemoLanguages({ sections, language }: CheckedMemo): Language[] {
  const bodies = sections.map(({ body }) => body).filter((body) => !isUncoveredSection(body));
  return [...new Set([detectLanguage(bodies.join('\n')) ?? language, language])];
}

/** Every sentence of the memo's sections. Pass the notes' `languages` to get comparable stems. */
export function readMemoStatements(
  memo: CheckedMemo,
  languages: readonly Language[] = detectMemoLanguages(memo),
): MemoStatement[] {
  const roles = getMemoRoles(memo);
  return memo.sections.flatMap(({ body }, sectionIndex) => {
    if (isUncoveredSection(body)) return [];
    return splitSentences(body).map((sentence) => {
      const text = sentence.text.startsWith(LIST_MARKER)
        ? sentence.text.slice(LIST_MARKER.length)
        : sentence.text;
      const figures = findFigures(text, [...new Set<Language>([...languages, 'en'])]);
      return {
        text,
        searchText: toSearchText(text),
        languages,
        cues: findCues(text, languages),
        figures,
        stems: selectStems(getKeywords(text, languages), figures, languages),
        role: roles[sectionIndex] ?? 'other',
        startsParagraph: sentence.start === 0 || body[sentence.start - 1] === '\n',
        sectionIndex,
        start: sentence.end - text.length,
        end: sentence.end,
      };
    });
  });
}
