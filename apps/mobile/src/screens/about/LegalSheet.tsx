import { View } from 'react-native';
import { AppText, Sheet } from '@/components/common';
import type { LegalDocument } from './legalDocuments';

export function LegalSheet({ title, sections, onClose }: LegalDocument & { onClose(): void }) {
  return (
    <Sheet title={title} closeLabel="Done" onClose={onClose}>
      {sections.map(({ heading, body }) => (
        <View key={heading}>
          <AppText role="heading" variant="bodyStrong">
            {heading}
          </AppText>
          <AppText hue="grey">{body}</AppText>
        </View>
      ))}
    </Sheet>
  );
}
