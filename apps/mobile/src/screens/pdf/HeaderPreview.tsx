import type { PdfHeader } from '@preread/core/export';
import { View } from 'react-native';
import { AppText, Card } from '@/components/common';
import { createThemedStyles, FONT, SPACE } from '@/theme';

const FIELD_LABEL_WIDTH = 48;

/** The top of the PDF's page. */
export function HeaderPreview({
  header,
  title,
  excerpt,
}: {
  header: PdfHeader;
  title: string;
  excerpt: string;
}) {
  const styles = useStyles();
  return (
    <Card>
      <View style={styles.marks}>
        {[header.documentType, header.confidentialityMark].map((mark) => (
          <AppText key={mark} variant="tag" hue="grey" style={styles.mark}>
            {mark}
          </AppText>
        ))}
      </View>
      <AppText variant="headline">{title}</AppText>
      <View style={styles.fields}>
        {header.fields.map(({ label, value }) => (
          <View key={label} style={styles.field}>
            <AppText variant="detail" hue="grey" style={styles.label}>
              {label}
            </AppText>
            <AppText variant="detail" style={styles.value}>
              {value}
            </AppText>
          </View>
        ))}
      </View>
      <AppText variant="detail" hue="grey" numberOfLines={2}>
        {excerpt}
      </AppText>
    </Card>
  );
}

const useStyles = createThemedStyles((palette) => ({
  marks: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
  mark: { fontFamily: FONT.semibold, letterSpacing: 1.2, textTransform: 'uppercase' },
  fields: { paddingBottom: SPACE.row, borderBottomWidth: 1, borderBottomColor: palette.text },
  field: { flexDirection: 'row', gap: SPACE.sm },
  label: { minWidth: FIELD_LABEL_WIDTH },
  value: { flex: 1 },
}));
