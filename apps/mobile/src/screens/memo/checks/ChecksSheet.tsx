import { findSourceLines, getPassages } from '@preread/core/checks';
import { isUncoveredSection } from '@preread/core/formats';
import type { CheckedMemo, Language, MemoContent, TextLocation } from '@preread/core/records';
import { splitSentences } from '@preread/core/text';
import { Group, Row, Sheet } from '@/components/common';
import { Check, FileText } from '@/components/icons';
import type { TraceHandlers } from '../page/TracedParagraph';
import { FlagGroup } from './FlagGroup';

interface Sentence {
  text: string;
  /** The text of each figure that matches the notes. */
  figures: string[];
}

function listSentences(content: MemoContent, figureLocations: readonly TextLocation[]): Sentence[] {
  return getPassages(content).flatMap(({ text, sectionIndex }) => {
    if (isUncoveredSection(text)) return [];
    const locations = figureLocations.filter((location) => location.sectionIndex === sectionIndex);
    return splitSentences(text).map((sentence) => ({
      text: sentence.text,
      figures: locations
        .filter(({ start }) => sentence.start <= start && start < sentence.end)
        .map(({ start, end }) => text.slice(start, end)),
    }));
  });
}

/** Keyed by the quoted source lines, because a title repeats the figures of a sentence. */
function groupFiguresBySource(sentences: readonly Sentence[], notes: string, language: Language) {
  const sentencesByQuote = new Map<string, Sentence>();
  for (const { text, figures } of sentences) {
    if (figures.length === 0) continue;
    const quote = findSourceLines(text, notes, language)
      .filter((line) => line.figures.length > 0)
      .map(({ content }) => `“${content}”`)
      .join('\n');
    const earlierFigures = sentencesByQuote.get(quote)?.figures ?? [];
    sentencesByQuote.set(quote, { text, figures: [...new Set([...earlierFigures, ...figures])] });
  }
  return [...sentencesByQuote];
}

interface ChecksSheetProps extends TraceHandlers {
  version: CheckedMemo;
  notes: string;
  figureLocations: readonly TextLocation[];
  onClose(): void;
}

/** The open flags, and every matched figure beside its line in the notes. */
export function ChecksSheet(props: ChecksSheetProps) {
  const { version, notes, figureLocations, onOpenFlag, onOpenSources, onClose } = props;
  const sentences = listSentences(version, figureLocations);
  const figureRows = groupFiguresBySource(sentences, notes, version.language);
  return (
    <Sheet title="Checked against your notes" closeLabel="Done" onClose={onClose}>
      <FlagGroup title="To check" flags={version.flags} onOpenFlag={onOpenFlag} />
      {figureRows.length > 0 && (
        <Group title="Figures that match">
          {figureRows.map(([quote, { text, figures }]) => (
            <Row
              key={quote}
              icon={Check}
              iconHue="green"
              label={figures.join(' · ')}
              detail={quote}
              onPress={() => onOpenSources(text)}
            />
          ))}
        </Group>
      )}
      <Group>
        <Row
          icon={FileText}
          label="Source of every sentence"
          onPress={() => onOpenSources(sentences.map(({ text }) => text).join('\n'))}
        />
      </Group>
    </Sheet>
  );
}
