import { findSourceLines, getPassages } from '@preread/core/checks';
import { isUncoveredSection } from '@preread/core/formats';
import type { CheckedMemo, MemoContent, TextLocation } from '@preread/core/records';
import { splitSentences } from '@preread/core/text';
import { Group, Row, Sheet } from '@/components/common';
import { Check, FileText } from '@/components/icons';
import type { TraceHandlers } from '../page/TracedParagraph';
import { FlagGroup } from './FlagGroup';

/** Each sentence of the memo, with the text of the matched figures in it. */
function listSentences(content: MemoContent, figureLocations: readonly TextLocation[]) {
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
  const sentencesWithFigures = sentences.filter(({ figures }) => figures.length > 0);
  const quoteSources = (sentence: string) =>
    findSourceLines(sentence, notes, version.language)
      .filter(({ figures }) => figures.length > 0)
      .map(({ content }) => `“${content}”`)
      .join('\n');
  return (
    <Sheet title="Checked against your notes" closeLabel="Done" onClose={onClose}>
      <FlagGroup title="To check" flags={version.flags} onOpenFlag={onOpenFlag} />
      {sentencesWithFigures.length > 0 && (
        <Group title="Figures that match">
          {sentencesWithFigures.map(({ text, figures }, index) => (
            <Row
              key={index}
              icon={Check}
              iconHue="green"
              label={figures.join(' · ')}
              detail={quoteSources(text)}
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
