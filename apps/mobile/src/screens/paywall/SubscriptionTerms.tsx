import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Touchable } from '@/components/common';
import { useServices } from '@/hooks';
import { SPACE } from '@/theme';
import {
  getPrivacyPolicy,
  getRenewalTerms,
  getTermsOfUse,
  type LegalDocument,
} from '../about/legalDocuments';
import { LegalSheet } from '../about/LegalSheet';

/** The disclosures that both stores require beside a subscription offer. */
export function SubscriptionTerms() {
  const { platform } = useServices().system;
  const [openDocument, setOpenDocument] = useState<LegalDocument | null>(null);
  return (
    <View style={styles.terms}>
      <AppText variant="hint" hue="grey">
        {getRenewalTerms(platform)}
      </AppText>
      <View style={styles.links}>
        {[getPrivacyPolicy(platform), getTermsOfUse(platform)].map((legalDocument) => (
          <Touchable key={legalDocument.title} onPress={() => setOpenDocument(legalDocument)}>
            <AppText variant="label" hue="blue">
              {legalDocument.title}
            </AppText>
          </Touchable>
        ))}
      </View>
      {openDocument && <LegalSheet {...openDocument} onClose={() => setOpenDocument(null)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  terms: { paddingHorizontal: SPACE.md },
  links: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.lg },
});
