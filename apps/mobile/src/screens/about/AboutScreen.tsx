import { useState } from 'react';
import { Group, Row, ScrollScreen } from '@/components/common';
import { IconHeader } from '@/components/IconHeader';
import { FileText, Layers, Scale, ShieldCheck } from '@/components/icons';
import { useServices } from '@/hooks';
import { getPrivacyPolicy, getTermsOfUse } from './legalDocuments';
import { LegalSheet } from './LegalSheet';
import { NoticesSheet } from './NoticesSheet';

export function AboutScreen() {
  const { appVersion, platform } = useServices().system;
  const [openSheet, setOpenSheet] = useState<'privacy' | 'terms' | 'notices' | null>(null);
  const closeSheet = () => setOpenSheet(null);
  return (
    <ScrollScreen>
      <IconHeader icon={FileText} title="Preread" subtitle={`Version ${appVersion}`} />
      <Group footnote="No account, no server and no analytics. Your notes, voice and memos stay on this phone.">
        <Row icon={ShieldCheck} label="Privacy policy" onPress={() => setOpenSheet('privacy')} />
        <Row icon={Scale} label="Terms of use" onPress={() => setOpenSheet('terms')} />
        <Row icon={Layers} label="Third-party notices" onPress={() => setOpenSheet('notices')} />
      </Group>
      {openSheet === 'privacy' && (
        <LegalSheet {...getPrivacyPolicy(platform)} onClose={closeSheet} />
      )}
      {openSheet === 'terms' && <LegalSheet {...getTermsOfUse(platform)} onClose={closeSheet} />}
      {openSheet === 'notices' && <NoticesSheet onClose={closeSheet} />}
    </ScrollScreen>
  );
}
