import { findCues, getKeywords } from '../notes';
import { groupBy } from '../notes/groupBy';
import { removeBullet } from '../notes/markup';
import type { MemoContent } from '../records';
import { foldText, splitSentences, type TextSpan } from '../text';
import { mapPassages, mapSentences } from './passages';
import type { Draft } from './readMemo';

const MIN_STANDALONE_KEYWORD_COUNT = 2;

function getComparableText({ text }: TextSpan): string {
  return foldText(removeBullet(text)).replace(/[.!]$/, '');
}

/** Keeps one occurrence of each repeated sentence, but never empties a section. */
export function removeRepeats(draft: Draft): MemoContent {
  const texts = draft.sections.flatMap(({ body }) => splitSentences(body).map(getComparableText));
  if (new Set(texts).size === texts.length) return draft;

  const languages = [draft.language];
  const sentences = draft.sections.flatMap(({ body }, sectionIndex) => {
    let subject = '';
    return splitSentences(body).map((sentence) => {
      const { text, start } = sentence;
      const words = getComparableText(sentence);
      // "Maria owns this" says something new after each risk.
      const cues = findCues(text, languages);
      const keywordCount = getKeywords(text, languages).length + Number(/\d/.test(text));
      const needsSubject =
        cues.has('reference') ||
        keywordCount - Number(cues.has('owner') || cues.has('deadline')) <
          MIN_STANDALONE_KEYWORD_COUNT;
      if (!needsSubject) subject = words;
      return { text, start, sectionIndex, key: needsSubject ? `${subject}\n${words}` : words };
    });
  });

  const kept = new Set(sentences);
  for (const [key, occurrences] of groupBy(sentences, (sentence) => [sentence.key])) {
    if (occurrences.length === 1) continue;
    const required = occurrences.filter((sentence) => {
      const section = [...kept].filter(
        ({ sectionIndex }) => sectionIndex === sentence.sectionIndex,
      );
      const fillsSection = section[0] === sentence && section.every((other) => other.key === key);
      return fillsSection || draft.authoredSentences.includes(sentence.text);
    });
    const survivors = required.length > 0 ? required : occurrences.slice(0, 1);
    for (const sentence of occurrences) if (!survivors.includes(sentence)) kept.delete(sentence);
  }

  const keptPositions = new Set(
    [...kept].map(({ sectionIndex, start }) => `${sectionIndex}:${start}`),
  );
  return mapPassages(draft, ({ sectionIndex, text: body }) =>
    sectionIndex === null
      ? body
      : mapSentences(body, ({ text, start }) =>
          keptPositions.has(`${sectionIndex}:${start}`) ? text : '',
        ),
  );
}
