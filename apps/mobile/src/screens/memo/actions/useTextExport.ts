import { buildTextMessage } from '@preread/core/export';
import type { CheckedMemo } from '@preread/core/records';
import { useRef } from 'react';
import { useAppStore, useServices, useShowToast } from '@/hooks';

const MAIL_FALLBACK_MESSAGE = 'No mail account is set up. Choose another way to send the memo.';

export function useTextExport(version: CheckedMemo) {
  const { clipboard, mailComposer, shareSheet } = useServices();
  const ownEmail = useAppStore('settings', (state) => state.settings.ownEmail);
  const showToast = useShowToast();
  const isComposing = useRef(false);

  function copyMemo() {
    clipboard.writeText(buildTextMessage(version).body).then(
      () => showToast('Memo copied', 'success'),
      () => showToast("Couldn't copy the memo. Try again.", 'error'),
    );
  }

  function shareMemo() {
    shareSheet
      .shareText(buildTextMessage(version))
      .catch(() => showToast("Couldn't open the share sheet. Try Copy instead.", 'error'));
  }

  async function emailMemo() {
    // A second composer fails while one is open, which would look like a missing mail account.
    if (isComposing.current) return;
    isComposing.current = true;
    const hasComposed = await mailComposer.composeEmail(buildTextMessage(version), ownEmail);
    isComposing.current = false;
    if (hasComposed) return;
    showToast(MAIL_FALLBACK_MESSAGE);
    shareMemo();
  }

  return { copyMemo, shareMemo, emailMemo };
}
