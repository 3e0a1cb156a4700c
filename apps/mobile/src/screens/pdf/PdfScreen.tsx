import { buildPdfDocument, buildPdfHeader, getPaper } from '@preread/core/export';
import type { Flag, Memo, MemoVersion } from '@preread/core/records';
import { useMemo, useState } from 'react';
import { Button, Card, Group, ScrollScreen, TextField } from '@/components/common';
import { Share } from '@/components/icons';
import { useAppStore, useOpenMemo, useServices, useShowToast } from '@/hooks';
import type { ScreenProps } from '@/navigation/routes';
import { recheckVersion } from '@/stores';
import { FlagGroup } from '../memo/checks/FlagGroup';
import { FlagSheet } from '../memo/checks/FlagSheet';
import { OnePageNotice } from '../memo/LengthNotices';
import { HeaderPreview } from './HeaderPreview';

function PdfForm({ memo, storedVersion }: { memo: Memo; storedVersion: MemoVersion }) {
  const { notes } = memo;
  const { files, system } = useServices();
  const { settings, updateSettings } = useAppStore('settings', (state) => state);
  const showToast = useShowToast();
  const version = useMemo(() => recheckVersion(storedVersion, notes), [storedVersion, notes]);
  const [recipient, setRecipient] = useState('');
  const [sender, setSender] = useState(settings.ownName ?? '');
  const [openFlag, setOpenFlag] = useState<Flag | null>(null);
  const [isSharing, setIsSharing] = useState(false);
  const options = { recipient, sender, date: new Date(), regionCode: system.regionCode };

  async function sharePdf() {
    if (!settings.ownName) updateSettings({ ownName: sender.trim() || null });
    setIsSharing(true);
    try {
      await files.sharePdf(buildPdfDocument(version, options));
    } catch {
      showToast("Couldn't make the PDF. Check your free space and try again.", 'error');
    }
    setIsSharing(false);
  }

  return (
    <ScrollScreen
      footer={<Button icon={Share} label="Share PDF" isBusy={isSharing} onPress={sharePdf} />}
    >
      <FlagGroup
        title="To check before you share"
        footnote="Anything left open is listed at the end of the PDF."
        flags={version.flags}
        onOpenFlag={setOpenFlag}
      />
      <OnePageNotice wordCount={version.wordCount} />
      <Card>
        <TextField
          label="To (optional)"
          placeholder="Who will read it"
          value={recipient}
          onChangeText={setRecipient}
        />
        <TextField
          label="From (optional)"
          placeholder="Your name and title"
          autoCapitalize="words"
          autoComplete="name"
          value={sender}
          onChangeText={setSender}
        />
      </Card>
      <Group
        title="Top of the page"
        footnote={`${getPaper(system.regionCode).name} paper, as in your region. Made on this phone.`}
      >
        <HeaderPreview
          header={buildPdfHeader(version.language, options)}
          title={version.title}
          excerpt={memo.excerpt}
        />
      </Group>
      {openFlag && (
        <FlagSheet
          flag={openFlag}
          version={version}
          notes={notes}
          onClose={() => setOpenFlag(null)}
        />
      )}
    </ScrollScreen>
  );
}

export function PdfScreen({ route }: ScreenProps<'Pdf'>) {
  const { memo, version } = useOpenMemo(route.params.memoId);
  return memo && version ? <PdfForm memo={memo} storedVersion={version} /> : null;
}
