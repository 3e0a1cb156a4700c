import { importNotesText } from '@preread/core/import';
import { appendToNotes, validateNotes } from '@preread/core/notes';
import type { Language, Memo } from '@preread/core/records';
import { useState } from 'react';
import { Toolbar } from '@/components/common';
import { ClipboardPaste, FileUp, Lightbulb, Mic } from '@/components/icons';
import { useAppNavigation, useAppStore, useServices, useShowToast, useStores } from '@/hooks';
import { selectCanUseModel, selectMemo } from '@/stores';
import { DictationSheet } from './dictation/DictationSheet';
import { ImportSheet } from './import/ImportSheet';
import { type ImportResult, pickNotesFile } from './import/pickNotesFile';

export function NotesToolbar({ memoId, isHidden }: { memoId: string; isHidden: boolean }) {
  const navigation = useAppNavigation();
  const { clipboard, files } = useServices();
  const { library } = useStores();
  const showToast = useShowToast();
  const updateNotes = useAppStore('library', (state) => state.updateNotes);
  const canUseModel = useAppStore('model', (state) => selectCanUseModel(state, memoId));
  const hasValidNotes = useAppStore(
    'library',
    (state) => validateNotes(selectMemo(state, memoId)?.notes ?? '') === null,
  );
  const [memoBeforeDictation, setMemoBeforeDictation] = useState<Memo>();
  const [spokenLanguage, setSpokenLanguage] = useState<Language>();
  const [importResult, setImportResult] = useState<ImportResult | null>(null);
  const getMemo = () => selectMemo(library.getState(), memoId);

  function appendText(text: string) {
    updateNotes(memoId, appendToNotes(getMemo()?.notes ?? '', text));
  }

  async function pasteClipboard() {
    const { kind, text } = importNotesText(await clipboard.readText());
    if (text === '')
      return showToast('Nothing to paste. Copy your notes first, and allow pasting.');
    if (`\n${getMemo()?.notes}`.endsWith(`\n${text}`))
      return showToast('That is already in your notes.');
    appendText(text);
    if (kind === 'transcript') showToast('Transcript added without its timestamps.', 'success');
  }

  async function chooseFile() {
    setImportResult(await pickNotesFile(files));
  }

  return (
    <>
      {!isHidden && (
        <Toolbar
          actions={[
            { icon: ClipboardPaste, label: 'Paste', onPress: pasteClipboard },
            { icon: Mic, label: 'Dictate', onPress: () => setMemoBeforeDictation(getMemo()) },
            { icon: FileUp, label: 'Import', onPress: chooseFile },
            {
              icon: Lightbulb,
              label: "Coach: what's missing?",
              isDisabled: !canUseModel || !hasValidNotes,
              onPress: () => navigation.navigate('Coach', { memoId }),
            },
          ]}
        />
      )}
      {memoBeforeDictation && (
        <DictationSheet
          memo={memoBeforeDictation}
          initialLanguage={spokenLanguage ?? memoBeforeDictation.language}
          onLanguageChange={setSpokenLanguage}
          onClose={() => setMemoBeforeDictation(undefined)}
        />
      )}
      {importResult && (
        <ImportSheet
          result={importResult}
          onAdd={appendText}
          onChooseFile={chooseFile}
          onClose={() => setImportResult(null)}
        />
      )}
    </>
  );
}
