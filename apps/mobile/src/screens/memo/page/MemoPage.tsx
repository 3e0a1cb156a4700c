import { splitParagraphs } from '@preread/core/export';
import { isUncoveredSection } from '@preread/core/formats';
import type { CheckedMemo, TextLocation } from '@preread/core/records';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/common';
import { SPACE } from '@/theme';
import { FlagList } from '../checks/FlagList';
import { PageCard } from './PageCard';
import type { TextMark } from './textSegments';
import { TracedParagraph, type TraceHandlers } from './TracedParagraph';

interface SectionBodyProps extends TraceHandlers {
  body: string;
  marks: readonly TextMark[];
}

function SectionBody({ body, ...paragraphProps }: SectionBodyProps) {
  if (body === '') return <AppText hue="grey">Empty, so it is left out when you share.</AppText>;
  if (isUncoveredSection(body)) return <AppText hue="grey">{body}</AppText>;
  return splitParagraphs(body).map((paragraph) => (
    <View key={paragraph.start} style={styles.paragraph}>
      {paragraph.isListItem && (
        <AppText aria-hidden hue="grey">
          •
        </AppText>
      )}
      <View style={styles.paragraphText}>
        <TracedParagraph paragraph={paragraph} {...paragraphProps} />
      </View>
    </View>
  ));
}

interface MemoPageProps extends TraceHandlers {
  version: CheckedMemo;
  figureLocations: readonly TextLocation[];
  /** Shown under the title. */
  badges: ReactNode;
}

export function MemoPage({ version, figureLocations, badges, ...handlers }: MemoPageProps) {
  const { title, sections, flags } = version;
  const getFlags = (sectionIndex: number | null) =>
    flags.filter(({ location }) => location?.sectionIndex === sectionIndex);
  const getFlagMarks = (sectionIndex: number | null): TextMark[] =>
    getFlags(sectionIndex).flatMap((flag) => (flag.location ? { ...flag.location, flag } : []));
  const getFigureMarks = (sectionIndex: number) =>
    figureLocations.filter((location) => location.sectionIndex === sectionIndex);

  return (
    <PageCard>
      <View style={styles.block}>
        <TracedParagraph
          isTitle
          paragraph={{ text: title, start: 0, end: title.length }}
          marks={getFlagMarks(null)}
          {...handlers}
        />
        <FlagList flags={getFlags(null)} onOpenFlag={handlers.onOpenFlag} />
        {badges}
      </View>
      {sections.map(({ heading, body }, sectionIndex) => (
        <View key={sectionIndex} style={styles.block}>
          <AppText role="heading" variant="heading">
            {heading}
          </AppText>
          <SectionBody
            body={body}
            marks={[...getFigureMarks(sectionIndex), ...getFlagMarks(sectionIndex)]}
            {...handlers}
          />
          <FlagList flags={getFlags(sectionIndex)} onOpenFlag={handlers.onOpenFlag} />
        </View>
      ))}
    </PageCard>
  );
}

const styles = StyleSheet.create({
  block: { gap: SPACE.sm },
  paragraph: { flexDirection: 'row', gap: SPACE.sm },
  paragraphText: { flex: 1 },
});
