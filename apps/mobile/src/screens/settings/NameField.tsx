import { useState } from 'react';
import { TextField } from '@/components/common';
import { useAppStore } from '@/hooks';

/** Saves on each keystroke. */
export function NameField() {
  const { settings, updateSettings } = useAppStore('settings', (state) => state);
  // The saved name is trimmed, so the field shows the typed text while it has focus.
  const [draftText, setDraftText] = useState<string | null>(null);

  function handleChangeText(text: string) {
    setDraftText(text);
    updateSettings({ ownName: text.trim() || null });
  }

  return (
    <TextField
      label="Your name"
      hint="Fills in the sender on a PDF."
      autoComplete="name"
      autoCapitalize="words"
      autoCorrect={false}
      returnKeyType="done"
      value={draftText ?? settings.ownName ?? ''}
      onChangeText={handleChangeText}
      onBlur={() => setDraftText(null)}
    />
  );
}
