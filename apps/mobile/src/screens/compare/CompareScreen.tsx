import { useState } from 'react';
import { Group, ScrollScreen } from '@/components/common';
import { useAppStore, useOpenMemo } from '@/hooks';
import type { ScreenProps } from '@/navigation/routes';
import { selectVersions } from '@/stores';
import { PAGE_GUTTER } from '../memo/page/PageCard';
import { Comparison } from './Comparison';
import { VersionRow } from './VersionRow';

export function CompareScreen({ route }: ScreenProps<'Compare'>) {
  const { memoId } = route.params;
  const { memo, version } = useOpenMemo(memoId);
  const versions = useAppStore('library', (state) => selectVersions(state, memoId));
  // The current version against its parent. The first has none, so it is set against the latest.
  const [oldVersionId, setOldVersionId] = useState(version?.parentVersionId ?? version?.id);
  const [newVersionId, setNewVersionId] = useState(
    version?.parentVersionId ? version.id : versions.at(-1)?.id,
  );
  const oldVersion = versions.find(({ id }) => id === oldVersionId);
  const newVersion = versions.find(({ id }) => id === newVersionId);
  if (!memo || !oldVersion || !newVersion) return null;
  return (
    <ScrollScreen gutter={PAGE_GUTTER}>
      <Group>
        <VersionRow
          label="From"
          versions={versions}
          selectedId={oldVersion.id}
          onSelect={setOldVersionId}
        />
        <VersionRow
          label="To"
          versions={versions}
          selectedId={newVersion.id}
          onSelect={setNewVersionId}
        />
      </Group>
      <Comparison oldVersion={oldVersion} newVersion={newVersion} notes={memo.notes} />
    </ScrollScreen>
  );
}
