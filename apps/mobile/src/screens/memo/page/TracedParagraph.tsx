import type { Flag } from '@preread/core/records';
import { splitSentences, type TextSpan } from '@preread/core/text';
import { Text } from 'react-native';
import { AppText } from '@/components/common';
import { MarkedText } from './MarkedText';
import type { TextMark } from './textSegments';

const ACCESSIBILITY_ACTIONS = [{ name: 'showSources', label: 'Show sources' }];

export interface TraceHandlers {
  onOpenFlag(flag: Flag): void;
  onOpenSources(text: string): void;
}

interface TracedParagraphProps extends TraceHandlers {
  paragraph: TextSpan;
  marks: readonly TextMark[];
  isTitle?: boolean;
}

/**
 * A tap opens a sentence's sources. A screen reader gets one action for the paragraph instead:
 * with the default link role of pressable text, it would read each sentence twice.
 */
export function TracedParagraph({
  paragraph,
  marks,
  isTitle,
  onOpenFlag,
  onOpenSources,
}: TracedParagraphProps) {
  return (
    <AppText
      role={isTitle ? 'heading' : undefined}
      variant={isTitle ? 'title' : 'body'}
      accessible
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={() => onOpenSources(paragraph.text)}
    >
      {splitSentences(paragraph.text).map(({ text, start, end }, index) => (
        <Text key={start} accessibilityRole="text" onPress={() => onOpenSources(text)}>
          {index > 0 && ' '}
          <MarkedText
            span={{ text, start: paragraph.start + start, end: paragraph.start + end }}
            marks={marks}
            onOpenFlag={onOpenFlag}
          />
        </Text>
      ))}
    </AppText>
  );
}
