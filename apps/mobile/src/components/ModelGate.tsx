import type { ModelStatus } from '@preread/core/model';
import { MODEL_UNAVAILABLE_MESSAGE } from '@preread/core/tasks';
import { useAppStore, useServices } from '@/hooks';
import type { System } from '@/services';
import { Notice, type TextButtonProps } from './common';
import { TriangleAlert } from './icons';

const DOWNLOAD_FAILED = "The download didn't finish. Check your connection and free space.";

function getDirections(
  status: Exclude<ModelStatus, 'available'>,
  platform: System['platform'],
): string {
  const isIos = platform === 'ios';
  switch (status) {
    case 'disabled':
      return isIos
        ? 'In Settings, open Apple Intelligence & Siri and turn on Apple Intelligence.'
        : 'In Settings, open Apps and turn on AICore.';
    case 'deviceNotEligible':
      return `Writing needs a phone with ${isIos ? 'Apple Intelligence' : 'Gemini Nano'}. You can still take notes and read your memos.`;
    case 'osTooOld':
      return isIos
        ? 'Update to iOS 26 or later in Settings, under General.'
        : 'Install the latest system update in Settings.';
    case 'downloadable':
      return 'This phone needs to download its writing model once. Your notes are not sent.';
    case 'notReady':
      return 'This phone is still preparing its writing model. Keep it on Wi-Fi and charging.';
  }
}

/** Says why the model cannot be used: on this phone, or for the memo with `memoId`. */
export function ModelGate({ memoId = '' }: { memoId?: string }) {
  const { system } = useServices();
  const { status, hasDownloadFailed, refusalsByMemoId, clearRefusal, downloadModel } = useAppStore(
    'model',
    (state) => state,
  );
  const actions: TextButtonProps[] = [
    { label: 'Open Settings', onPress: () => void system.openSettings() },
  ];
  let detail = refusalsByMemoId[memoId]?.message;

  if (status === 'available' || status === 'checking') {
    if (!detail) return null;
    actions.unshift({ label: 'Try again', onPress: () => clearRefusal(memoId) });
  } else if (status === 'downloadable') {
    detail = hasDownloadFailed ? DOWNLOAD_FAILED : getDirections(status, system.platform);
    actions.unshift({ label: 'Download', onPress: () => void downloadModel() });
  } else {
    detail = getDirections(status, system.platform);
  }
  return (
    <Notice
      isAlert
      hue="orange"
      icon={TriangleAlert}
      message={MODEL_UNAVAILABLE_MESSAGE}
      detail={detail}
      actions={actions}
    />
  );
}
