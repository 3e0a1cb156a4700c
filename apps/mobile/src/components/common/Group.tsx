import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { createThemedStyles, RADIUS, SPACE } from '@/theme';
import { AppText } from './AppText';

interface GroupProps {
  title?: string;
  footnote?: string;
  children: ReactNode;
}

/** A card of rows, separated by inset hairlines. */
export function Group({ title, footnote, children }: GroupProps) {
  const styles = useStyles();
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View style={styles.group}>
      {title ? (
        <AppText role="heading" variant="label" hue="grey" style={styles.caption}>
          {title}
        </AppText>
      ) : null}
      <View style={styles.card}>
        {rows.map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <View style={styles.separator} />}
            {row}
          </Fragment>
        ))}
      </View>
      {footnote ? (
        <AppText variant="hint" hue="grey" style={styles.caption}>
          {footnote}
        </AppText>
      ) : null}
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  group: { gap: SPACE.sm },
  caption: { paddingHorizontal: SPACE.md },
  card: { overflow: 'hidden', borderRadius: RADIUS.card, backgroundColor: palette.card },
  separator: {
    height: StyleSheet.hairlineWidth,
    marginLeft: SPACE.md,
    backgroundColor: palette.hairline,
  },
}));
