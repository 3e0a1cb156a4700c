import type { MemoInspection } from '@preread/core/checks';
import type { Flag, Memo, MemoVersion } from '@preread/core/records';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Group, Row } from '@/components/common';
import { FileText } from '@/components/icons';
import { ModelGate } from '@/components/ModelGate';
import { useAppNavigation } from '@/hooks';
import { SPACE } from '@/theme';
import { MemoHeader } from './actions/MemoHeader';
import { ChecksSheet } from './checks/ChecksSheet';
import { CheckSummary } from './checks/CheckSummary';
import { FlagGroup } from './checks/FlagGroup';
import { FlagSheet } from './checks/FlagSheet';
import { LeftOutList } from './checks/LeftOutList';
import { SourceSheet } from './checks/SourceSheet';
import { HalveNotice, OnePageNotice } from './LengthNotices';
import { MemoBadges } from './page/MemoBadges';
import { MemoPage } from './page/MemoPage';

interface MemoReaderProps {
  memo: Memo;
  version: MemoVersion;
  /** Null until the checks have run. */
  inspection: MemoInspection | null;
}

export function MemoReader({ memo, version, inspection }: MemoReaderProps) {
  const { notes } = memo;
  const navigation = useAppNavigation();
  const [areChecksOpen, setAreChecksOpen] = useState(false);
  const [openFlag, setOpenFlag] = useState<Flag | null>(null);
  const [tracedText, setTracedText] = useState<string | null>(null);
  const traceProps = {
    version,
    figureLocations: inspection?.figureLocations ?? [],
    onOpenFlag: setOpenFlag,
    onOpenSources: setTracedText,
  };
  return (
    <>
      <MemoHeader memo={memo} version={version} />
      <View style={styles.stack}>
        <ModelGate memoId={memo.id} />
        <CheckSummary
          inspection={inspection}
          flagCount={version.flags.length}
          onPress={() => setAreChecksOpen(true)}
        />
        <HalveNotice version={version} />
        <OnePageNotice wordCount={version.wordCount} />
        <MemoPage {...traceProps} badges={<MemoBadges memo={memo} version={version} />} />
      </View>
      <FlagGroup
        title="To check in your notes"
        flags={version.flags.filter(({ location }) => !location)}
        onOpenFlag={setOpenFlag}
      />
      <LeftOutList items={inspection?.leftOut ?? []} version={version} notes={notes} />
      <Group>
        <Row
          icon={FileText}
          label="Your notes"
          onPress={() => navigation.navigate('Notes', { memoId: memo.id })}
        />
      </Group>
      {areChecksOpen && (
        <ChecksSheet {...traceProps} notes={notes} onClose={() => setAreChecksOpen(false)} />
      )}
      {openFlag && (
        <FlagSheet
          flag={openFlag}
          version={version}
          notes={notes}
          onClose={() => setOpenFlag(null)}
        />
      )}
      {tracedText !== null && (
        <SourceSheet
          text={tracedText}
          version={version}
          notes={notes}
          onClose={() => setTracedText(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ stack: { gap: SPACE.sm } });
