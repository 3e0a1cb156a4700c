import type { ImportedNotes } from '@preread/core/import';
import { MAX_NOTES_CHARACTERS } from '@preread/core/notes';
import { formatCount, formatQuantity } from '@preread/core/text';
import { AppText, Button, Card, Notice, Sheet } from '@/components/common';
import { CircleAlert, CircleCheck, TriangleAlert } from '@/components/icons';
import type { ImportResult } from './pickNotesFile';

const PREVIEW_CHARACTER_COUNT = 600;

interface ImportSheetProps {
  result: ImportResult;
  onAdd(text: string): void;
  onChooseFile(): void;
  onClose(): void;
}

function describeImport(notes: ImportedNotes) {
  const size = formatQuantity(notes.text.length, 'character');
  if (notes.kind === 'text') return { message: 'Text recognised', detail: `${size}.` };
  const speakers =
    notes.speakerCount > 0 ? ` from ${formatQuantity(notes.speakerCount, 'speaker')}` : '';
  return {
    message: 'Transcript recognised',
    detail: `${size}${speakers}. Timestamps and cue numbers are removed.`,
  };
}

export function ImportSheet({ result, onAdd, onChooseFile, onClose }: ImportSheetProps) {
  if (result.status === 'failed') {
    return (
      <Sheet
        title="Import"
        onClose={onClose}
        footer={<Button label="Choose another file" onPress={onChooseFile} />}
      >
        <Notice
          isAlert
          hue="red"
          icon={CircleAlert}
          message={result.message}
          detail="Your notes are unchanged."
        />
      </Sheet>
    );
  }
  const { text } = result.notes;

  function addToNotes() {
    onAdd(text);
    onClose();
  }

  return (
    <Sheet
      title="Import"
      onClose={onClose}
      footer={<Button label="Add to notes" onPress={addToNotes} />}
    >
      <Notice hue="green" icon={CircleCheck} {...describeImport(result.notes)} />
      {text.length > MAX_NOTES_CHARACTERS && (
        <Notice
          hue="orange"
          icon={TriangleAlert}
          message={`Shorten it to ${formatCount(MAX_NOTES_CHARACTERS)} characters before you generate.`}
        />
      )}
      <Card>
        <AppText variant="bodyStrong">{result.fileName}</AppText>
        <AppText variant="detail" hue="grey" numberOfLines={7}>
          {text.slice(0, PREVIEW_CHARACTER_COUNT)}
        </AppText>
      </Card>
    </Sheet>
  );
}
