import { useRef } from 'react';
import { ScrollView, useWindowDimensions } from 'react-native';
import { AppText, Card } from '@/components/common';
import type { LiveTranscript } from './useDictationSession';

const WINDOW_HEIGHT_FRACTION = 0.2;

export function TranscriptCard({ finalText, partialText }: LiveTranscript) {
  const scrollView = useRef<ScrollView>(null);
  const height = useWindowDimensions().height * WINDOW_HEIGHT_FRACTION;
  const placeholder = finalText === '' ? 'Start speaking. Your voice stays on this phone.' : '';
  return (
    <Card>
      <ScrollView
        ref={scrollView}
        nestedScrollEnabled
        tabIndex={0}
        onContentSizeChange={() => scrollView.current?.scrollToEnd({ animated: false })}
        style={{ height }}
      >
        <AppText>
          {finalText === '' ? '' : `${finalText} `}
          <AppText hue="grey">{partialText || placeholder}</AppText>
        </AppText>
      </ScrollView>
    </Card>
  );
}
