import { type FlagAnswer, resolveFlag } from '@preread/core/checks';
import type { Flag, MemoContent, MemoVersion } from '@preread/core/records';
import { splitSentences, type TextSpan } from '@preread/core/text';
import { useState } from 'react';
import { AppText, Group, Notice, Row, Sheet } from '@/components/common';
import { Check, Pencil, Trash, TriangleAlert } from '@/components/icons';
import { useAppStore, useShowToast } from '@/hooks';
import { DiscardEditDialog } from '../editing/DiscardEditDialog';
import { MarkedText } from '../page/MarkedText';
import { CorrectionForm } from './CorrectionForm';
import { SourceLines } from './SourceLines';

const ANSWER_MESSAGES: Record<FlagAnswer['action'], string> = {
  correct: 'Corrected in a new version',
  remove: 'Removed in a new version',
  confirm: 'Confirmed',
};

function findFlaggedSentence({ text, location }: Flag, { title, sections }: MemoContent): TextSpan {
  if (!location) return { text, start: 0, end: text.length };
  const passage = location.sectionIndex === null ? title : sections[location.sectionIndex]?.body;
  const sentence = splitSentences(passage ?? '').find(
    ({ start, end }) => start <= location.start && location.end <= end,
  );
  return sentence ?? { text, ...location };
}

interface FlagActionsProps {
  flag: Flag;
  onCorrect(): void;
  onAnswer(answer: FlagAnswer): void;
}

/** A flag without a location quotes the notes, so the memo has nothing to correct or remove. */
function FlagActions({ flag: { location }, onCorrect, onAnswer }: FlagActionsProps) {
  return (
    <Group>
      {location && <Row icon={Pencil} label="Correct it" accessory={null} onPress={onCorrect} />}
      <Row
        icon={Check}
        label="Confirm as written"
        accessory={null}
        onPress={() => onAnswer({ action: 'confirm' })}
      />
      {location && (
        <Row
          isDestructive
          icon={Trash}
          label={location.sectionIndex === null ? 'Remove from the title' : 'Remove the sentence'}
          onPress={() => onAnswer({ action: 'remove' })}
        />
      )}
    </Group>
  );
}

interface FlagSheetProps {
  flag: Flag;
  version: MemoVersion;
  notes: string;
  onClose(): void;
}

/** Shows why `flag` was raised, and stores the author's answer as a new version. */
export function FlagSheet({ flag, version, notes, onClose }: FlagSheetProps) {
  const addVersion = useAppStore('library', (state) => state.addVersion);
  const showToast = useShowToast();
  const [isCorrecting, setIsCorrecting] = useState(false);
  const [isDirty, setIsDirty] = useState(false);
  const [isDiscardOpen, setIsDiscardOpen] = useState(false);
  const sentence = findFlaggedSentence(flag, version);

  function saveAnswer(answer: FlagAnswer) {
    addVersion(version.memoId, resolveFlag(version, flag, answer, notes), 'manual');
    showToast(ANSWER_MESSAGES[answer.action], 'success');
    onClose();
  }

  const correctionForm = isCorrecting && (
    <CorrectionForm
      flaggedText={flag.text}
      onDirtyChange={setIsDirty}
      onSubmit={(correction) => saveAnswer({ action: 'correct', correction })}
    />
  );
  return (
    <>
      <Sheet
        title="Check this"
        footer={correctionForm}
        onClose={isDirty ? () => setIsDiscardOpen(true) : onClose}
      >
        <Notice hue="orange" icon={TriangleAlert} message={flag.reason} />
        <AppText>
          <MarkedText span={sentence} marks={flag.location ? [{ ...flag.location, flag }] : []} />
        </AppText>
        <SourceLines sentence={sentence.text} version={version} notes={notes} />
        {!isCorrecting && (
          <FlagActions flag={flag} onCorrect={() => setIsCorrecting(true)} onAnswer={saveAnswer} />
        )}
      </Sheet>
      {isDiscardOpen && (
        <DiscardEditDialog onConfirm={onClose} onCancel={() => setIsDiscardOpen(false)} />
      )}
    </>
  );
}
