import { Children, Fragment, isValidElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { createThemedStyles, RADIUS, SPACE } from '@/theme';
import { Section, type SectionProps } from './Section';

/** A card of rows, separated by inset hairlines. */
export function Group({ children, ...captions }: SectionProps) {
  const styles = useStyles();
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Section {...captions}>
      <View style={styles.card}>
        {rows.map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <View style={styles.separator} />}
            {row}
          </Fragment>
        ))}
      </View>
    </Section>
  );
}

const useStyles = createThemedStyles((palette) => ({
  card: { overflow: 'hidden', borderRadius: RADIUS.card, backgroundColor: palette.card },
  separator: {
    height: StyleSheet.hairlineWidth,
    marginLeft: SPACE.md,
    backgroundColor: palette.hairline,
  },
}));
