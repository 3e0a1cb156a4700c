import { diffArrays } from 'diff/lib/diff/array.js';
import { getPassages } from '../checks';
import { findFigures } from '../figures';
import { analyzeNotes } from '../notes';
import type { CheckedMemo, Language, MemoContent, Section } from '../records';
import { diffText, type TextChange } from './diffText';

export interface VersionComparison {
  hasChanges: boolean;
  title: TextChange[];
  sections: { heading: TextChange[]; body: TextChange[] }[];
  /** The figures whose value is nowhere in the new version. */
  droppedFigures: string[];
}

const ABSENT_SECTION: Section = { heading: '', body: '' };

/** Pairs sections by heading, because a version can have another format than the one before. */
function pairSections(oldSections: Section[], newSections: Section[]) {
  const getHeading = ({ heading }: Section) => heading;
  const oldQueue = [...oldSections];
  const newQueue = [...newSections];
  const headingChanges = diffArrays(oldSections.map(getHeading), newSections.map(getHeading), {
    oneChangePerToken: true,
  });
  return headingChanges.map(({ added, removed }) => ({
    oldSection: added ? undefined : oldQueue.shift(),
    newSection: removed ? undefined : newQueue.shift(),
  }));
}

function findDroppedFigures(
  oldVersion: MemoContent,
  newVersion: MemoContent,
  languages: readonly Language[],
): string[] {
  const listFigures = (content: MemoContent) =>
    getPassages(content).flatMap(({ text }) => findFigures(text, languages));
  const keptKeys = new Set(listFigures(newVersion).map(({ key }) => key));
  const droppedFigures = listFigures(oldVersion).filter(({ key }) => !keptKeys.has(key));
  return [...new Set(droppedFigures.map(({ text }) => text))];
}

export function compareVersions(
  oldVersion: CheckedMemo,
  newVersion: CheckedMemo,
  notes: string,
): VersionComparison {
  // Figures keep the spelling of the notes, whatever the memo's language.
  const { languages } = analyzeNotes(notes, newVersion.language).figureIndex;
  const title = diffText(oldVersion.title, newVersion.title, languages);
  const sections = pairSections(oldVersion.sections, newVersion.sections).map(
    ({ oldSection = ABSENT_SECTION, newSection = ABSENT_SECTION }) => ({
      heading: diffText(oldSection.heading, newSection.heading, languages),
      body: diffText(oldSection.body, newSection.body, languages),
    }),
  );
  const changes = [...title, ...sections.flatMap(({ heading, body }) => [...heading, ...body])];
  return {
    hasChanges: changes.some(({ kind }) => kind !== 'unchanged'),
    title,
    sections,
    droppedFigures: findDroppedFigures(oldVersion, newVersion, languages),
  };
}
