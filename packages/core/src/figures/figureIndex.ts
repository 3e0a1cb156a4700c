import { groupBy } from '../notes/groupBy';
import type { Language } from '../records';
import type { Figure, FigureForm, ParsedFigure } from './figure';
import { scanFigures } from './grammar/scanFigures';

/** One value that `figure` supports, with the author's spelling of it. */
export interface Source extends FigureForm {
  figure: ParsedFigure;
}

export interface FigureIndex {
  text: string;
  languages: readonly Language[];
  /** The result of `findFigures` for `text`. */
  figures: ParsedFigure[];
  sourcesByKey: ReadonlyMap<string, Source[]>;
  figuresByNoun: ReadonlyMap<string, ParsedFigure[]>;
}

export function statesValue(figure: ParsedFigure): boolean {
  return !figure.doubt && figure.kind !== 'identifier';
}

/**
 * Returns the figures of `text` in order, without identifiers ("S3") and lookalikes ("may").
 * `languages[0]` is the language of `text`. The others may be mixed into it.
 */
export function findFigures(text: string, languages: readonly Language[]): Figure[] {
  return scanFigures(text, languages).figures.filter(statesValue);
}

function listSources(figure: ParsedFigure): Source[] {
  const sources: Source[] = [{ key: figure.key, text: figure.text, figure }];
  for (const key of figure.otherKeys ?? []) sources.push({ key, text: figure.text, figure });
  for (const { key, text } of figure.shortForms ?? []) {
    if (!sources.some((source) => source.key === key)) sources.push({ key, text, figure });
  }
  return sources;
}

/** Indexes every value that `text` supports. `languages` is as for `findFigures`. */
export function buildFigureIndex(text: string, languages: readonly Language[]): FigureIndex {
  const scan = scanFigures(text, languages);
  const figures = scan.figures.filter(statesValue);
  const sources = [...scan.figures, ...scan.wrappedFigures].flatMap(listSources);
  return {
    text,
    languages,
    figures,
    sourcesByKey: groupBy(sources, ({ key }) => [key]),
    figuresByNoun: groupBy(figures, ({ noun }) => (noun ? [noun] : [])),
  };
}
