import { useState } from 'react';
import { Group, OptionRow, ScrollScreen } from '@/components/common';
import { useAppStore, useOpenMemo } from '@/hooks';
import type { ScreenProps } from '@/navigation/routes';
import { selectVersions } from '@/stores';
import { PAGE_GUTTER } from '../memo/page/PageCard';
import { buildVersionOptions } from '../memo/versionLabels';
import { Comparison } from './Comparison';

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
  const options = buildVersionOptions(versions);
  return (
    <ScrollScreen gutter={PAGE_GUTTER}>
      <Group>
        <OptionRow
          label="From"
          options={options}
          selectedKey={oldVersion.id}
          onSelect={setOldVersionId}
        />
        <OptionRow
          label="To"
          options={options}
          selectedKey={newVersion.id}
          onSelect={setNewVersionId}
        />
      </Group>
      <Comparison oldVersion={oldVersion} newVersion={newVersion} notes={memo.notes} />
    </ScrollScreen>
  );
}
