import { compareVersions, type VersionComparison } from '@preread/core/diff';
import type { CheckedMemo } from '@preread/core/records';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Notice } from '@/components/common';
import { Info, ShieldCheck, TriangleAlert } from '@/components/icons';
import { RADIUS, SPACE } from '@/theme';
import { PageCard } from '../memo/page/PageCard';
import { preventLineBreaks } from '../memo/page/preventLineBreaks';
import { formatCount, formatQuantity } from '@preread/core/text';
import { ChangedText, useChangeStyles } from './ChangedText';

function ComparisonNotice({ hasChanges, droppedFigures }: VersionComparison) {
  if (!hasChanges) return <Notice hue="blue" icon={Info} message="These versions read the same." />;
  if (droppedFigures.length === 0) {
    return <Notice hue="green" icon={ShieldCheck} message="No figure was dropped" />;
  }
  return (
    <Notice
      hue="orange"
      icon={TriangleAlert}
      message={`${formatQuantity(droppedFigures.length, 'figure')} dropped`}
      detail={droppedFigures.map(preventLineBreaks).join(' · ')}
    />
  );
}

interface ComparisonProps {
  oldVersion: CheckedMemo;
  newVersion: CheckedMemo;
  notes: string;
}

export function Comparison({ oldVersion, newVersion, notes }: ComparisonProps) {
  const changeStyles = useChangeStyles();
  const comparison = useMemo(
    () => compareVersions(oldVersion, newVersion, notes),
    [oldVersion, newVersion, notes],
  );
  return (
    <>
      <ComparisonNotice {...comparison} />
      <PageCard>
        <View style={styles.block}>
          <View style={styles.legend}>
            <AppText variant="label" hue="grey" style={styles.wordCount}>
              {`${formatCount(oldVersion.wordCount)} → ${formatQuantity(newVersion.wordCount, 'word')}`}
            </AppText>
            <AppText aria-hidden variant="label" style={[styles.key, changeStyles.removed]}>
              Removed
            </AppText>
            <AppText aria-hidden variant="label" style={[styles.key, changeStyles.added]}>
              Added
            </AppText>
          </View>
          <ChangedText role="heading" variant="title" changes={comparison.title} />
        </View>
        {comparison.sections.map(({ heading, body }, sectionIndex) => (
          <View key={sectionIndex} style={styles.block}>
            <ChangedText role="heading" variant="heading" changes={heading} />
            <ChangedText changes={body} />
          </View>
        ))}
      </PageCard>
    </>
  );
}

const styles = StyleSheet.create({
  block: { gap: SPACE.sm },
  legend: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  wordCount: { marginRight: 'auto' },
  key: { paddingHorizontal: SPACE.xs, borderRadius: RADIUS.tag },
});
