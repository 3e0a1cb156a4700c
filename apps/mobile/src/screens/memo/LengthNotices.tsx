import { HALVE_RATIO, MAX_WORD_COUNT, TARGET_WORD_COUNT } from '@preread/core/formats';
import type { MemoVersion } from '@preread/core/records';
import { formatQuantity } from '@preread/core/text';
import { Notice } from '@/components/common';
import { Info, TriangleAlert } from '@/components/icons';
import { useAppStore } from '@/hooks';
import { selectVersions } from '@/stores';

export function HalveNotice({ version }: { version: MemoVersion }) {
  const parentVersion = useAppStore('library', (state) =>
    selectVersions(state, version.memoId).find(({ id }) => id === version.parentVersionId),
  );
  if (version.source !== 'halve' || !parentVersion) return null;
  const targetWordCount = Math.floor(parentVersion.wordCount * HALVE_RATIO);
  if (version.wordCount <= targetWordCount) return null;
  return (
    <Notice
      hue="blue"
      icon={Info}
      message={`This version is over ${Math.round(HALVE_RATIO * 100)}% of the previous length.`}
      detail={`It has ${formatQuantity(version.wordCount, 'word')}. The target was ${targetWordCount} or fewer.`}
    />
  );
}

export function OnePageNotice({ wordCount }: { wordCount: number }) {
  if (wordCount <= MAX_WORD_COUNT) return null;
  return (
    <Notice
      hue="orange"
      icon={TriangleAlert}
      message="This is long for a one-page memo."
      detail={`It has ${formatQuantity(wordCount, 'word')}. Aim for ${TARGET_WORD_COUNT} with Tighten or Halve length.`}
    />
  );
}
