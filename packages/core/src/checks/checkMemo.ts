import { getUncoveredSectionText } from '../formats';
import { analyzeNotes } from '../notes';
import type { CheckedMemo, Flag, Language, MemoContent } from '../records';
import { splitSentences, type TextSpan } from '../text';
import { flagMemo, repeatCorrections } from './flagMemo';
import { mapPassages, mapSentences } from './passages';
import { guardPassage, type Draft } from './readMemo';
import { cleanSentence } from './register';
import { removeRepeats } from './repeats';

interface CheckMemoInput {
  content: MemoContent;
  modelFlags: readonly Flag[];
  notes: string;
  language: Language;
  /** The version that was refined or regenerated. The author's answers to its flags still hold. */
  previous?: CheckedMemo;
}

function createCleanDraft(
  content: MemoContent,
  notes: string,
  language: Language,
  previous?: CheckedMemo,
): Draft {
  const { flags = [], resolutions = [], authoredSentences = [] } = previous ?? {};
  const analysis = analyzeNotes(notes, language);
  const isAuthored = ({ text }: TextSpan) => authoredSentences.includes(text);
  const cleanContent = mapPassages(content, ({ text }) => {
    const cleanText = mapSentences(text, (sentence) =>
      isAuthored(sentence) ? sentence.text : cleanSentence(sentence.text, notes, language),
    );
    const lockedSpans =
      authoredSentences.length > 0 ? splitSentences(cleanText).filter(isAuthored) : [];
    return guardPassage(cleanText, lockedSpans, language, analysis).text;
  });
  const draft = { ...cleanContent, language, flags, resolutions, authoredSentences };
  return { ...draft, ...removeRepeats(draft) };
}

/** Cleans, guards and flags what the model wrote. */
export function checkMemo(input: CheckMemoInput): CheckedMemo {
  const { content, notes, language, previous } = input;
  const draft = createCleanDraft(content, notes, language, previous);
  const modelFlags = input.modelFlags.map((flag) => ({ ...flag, isFromModel: true }));
  const flags = [...modelFlags, ...draft.flags];
  return repeatCorrections(
    flagMemo({ ...draft, ...fillEmptyPassages(draft), flags }, notes),
    notes,
  );
}

/** An emptied section says that the notes do not cover it, and an emptied title takes a heading. */
export function fillEmptyPassages(draft: Draft): MemoContent {
  return mapPassages(draft, ({ sectionIndex, text }) => {
    if (text !== '') return text;
    return sectionIndex === null
      ? (draft.sections[0]?.heading ?? '')
      : getUncoveredSectionText(draft.language);
  });
}

/** Checks one answer or suggestion. Flag locations are offsets in the returned `text`. */
export function checkText(
  text: string,
  notes: string,
  language: Language,
  memo?: CheckedMemo,
): { text: string; flags: Flag[] } {
  const content = { title: '', sections: [{ heading: '', body: text }] };
  const draft = createCleanDraft(content, notes, language, memo);
  const checked = repeatCorrections(flagMemo({ ...draft, flags: [] }, notes), notes);
  return {
    text: checked.sections[0]?.body ?? '',
    flags: checked.flags.filter(({ location }) => location),
  };
}
