import { formatCount } from '@preread/core/text';
import { useState } from 'react';
import {
  AppText,
  Button,
  Card,
  Group,
  MessageDialog,
  Notice,
  Row,
  ScrollScreen,
} from '@/components/common';
import {
  ArchiveRestore,
  FileText,
  Layers,
  LayoutTemplate,
  Share,
  TriangleAlert,
} from '@/components/icons';
import { StorageNotice } from '@/components/StorageNotice';
import { useAppStore } from '@/hooks';
import type { DataOutcome } from '@/stores';

export function DataScreen() {
  const { counts, activeOperation, exportBackup, restoreBackup } = useAppStore(
    'data',
    (state) => state,
  );
  const [outcome, setOutcome] = useState<DataOutcome | null>(null);
  // Unreadable records are not counted, so zero counts mean empty only when storage is ready.
  const isStorageReady = useAppStore('storageHealth', (state) => state.status === 'ready');
  const isLibraryEmpty = isStorageReady && counts.memoCount === 0 && counts.templateCount === 0;
  return (
    <ScrollScreen>
      <StorageNotice />
      <Group title="On this phone">
        <Row icon={FileText} label="Memos" value={formatCount(counts.memoCount)} />
        <Row icon={Layers} label="Versions" value={formatCount(counts.versionCount)} />
        <Row icon={LayoutTemplate} label="Templates" value={formatCount(counts.templateCount)} />
      </Group>
      <Group title="Back up">
        <Card>
          <AppText>
            {isLibraryEmpty
              ? 'Nothing to back up yet. Write a memo or a template first.'
              : "Your library isn't in this phone's cloud backup. Save it as one file, wherever you choose."}
          </AppText>
          <Notice
            hue="orange"
            icon={TriangleAlert}
            message="The file is not encrypted. Anyone who has it can read your notes."
          />
          <Button
            icon={Share}
            label="Back up now"
            isBusy={activeOperation === 'export'}
            isDisabled={isLibraryEmpty || activeOperation !== null}
            onPress={async () => setOutcome(await exportBackup())}
          />
        </Card>
      </Group>
      <Group title="Restore">
        <Card>
          <AppText>
            Add the memos and templates from a backup file. Newer work on this phone is kept.
          </AppText>
          <Button
            variant="tinted"
            icon={ArchiveRestore}
            label="Restore from a file"
            isBusy={activeOperation === 'restore'}
            isDisabled={activeOperation !== null}
            onPress={async () => setOutcome(await restoreBackup())}
          />
        </Card>
      </Group>
      {outcome && outcome.status !== 'cancelled' && (
        <MessageDialog
          tone={outcome.status === 'done' ? 'success' : 'error'}
          message={outcome.message}
          onDismiss={() => setOutcome(null)}
        />
      )}
    </ScrollScreen>
  );
}
