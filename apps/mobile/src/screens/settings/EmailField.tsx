import { useState } from 'react';
import { TextField } from '@/components/common';
import { UnsavedChangesGuard } from '@/components/UnsavedChangesGuard';
import { useAppStore } from '@/hooks';
import { parseEmailAddress } from './emailAddress';

interface Draft {
  text: string;
  /** The address before this edit. Invalid text restores it, so no half-deleted one stays saved. */
  previousEmail: string | null;
  hasBlurred: boolean;
}

/** Saves on each keystroke that leaves the field valid or empty. */
export function EmailField() {
  const { settings, updateSettings } = useAppStore('settings', (state) => state);
  const [draft, setDraft] = useState<Draft | null>(null);
  const isInvalid = draft !== null && isInvalidText(draft.text);

  function handleChangeText(text: string) {
    const nextDraft = { previousEmail: settings.ownEmail, hasBlurred: false, ...draft, text };
    setDraft(nextDraft);
    updateSettings({
      ownEmail: isInvalidText(text) ? nextDraft.previousEmail : parseEmailAddress(text),
    });
  }

  return (
    <>
      <TextField
        label="Your email address"
        placeholder="name@example.com"
        hint="Fills in the recipient for Email to myself."
        error={isInvalid && draft.hasBlurred ? 'Enter an address like name@example.com.' : null}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="done"
        value={draft?.text ?? settings.ownEmail ?? ''}
        onChangeText={handleChangeText}
        onBlur={() => setDraft(isInvalid ? { ...draft, hasBlurred: true } : null)}
      />
      <UnsavedChangesGuard
        hasChanges={isInvalid}
        message="The email address you typed isn't valid, so it hasn't been saved."
      />
    </>
  );
}

function isInvalidText(text: string): boolean {
  return text.trim() !== '' && parseEmailAddress(text) === null;
}
