import type { MemoVersion, VersionSource } from '@preread/core/records';
import { formatQuantity } from '@preread/core/text';
import { formatDay, formatTime } from '@/components/dateLabels';

export const SOURCE_LABELS: Record<VersionSource, string> = {
  generate: 'First draft',
  tighten: 'Tightened',
  raise: 'Register raised',
  risks: 'Risks sharpened',
  halve: 'Shortened',
  regenerate: 'Regenerated',
  review_apply: 'Suggestion applied',
  manual: 'Edited by you',
};

/** `versions` is oldest first. */
export function getVersionName(versions: readonly MemoVersion[], versionId: string): string {
  return `Version ${versions.findIndex(({ id }) => id === versionId) + 1}`;
}

/** Options for an `OptionSheet`, newest first. */
export function buildVersionOptions(versions: readonly MemoVersion[]) {
  return versions
    .map(({ id, source, wordCount, createdAt }) => ({
      key: id,
      label: `${getVersionName(versions, id)} · ${SOURCE_LABELS[source]}`,
      detail: `${formatQuantity(wordCount, 'word')} · ${formatDay(createdAt)}, ${formatTime(createdAt)}`,
    }))
    .reverse();
}
