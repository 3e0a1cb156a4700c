import { View } from 'react-native';
import { BareInput, IconButton } from '@/components/common';
import { Search, X } from '@/components/icons';
import { createThemedStyles, ICON_SIZE, RADIUS, SPACE, usePalette } from '@/theme';

export function SearchField({ query, onChange }: { query: string; onChange(query: string): void }) {
  const styles = useStyles();
  const palette = usePalette();
  return (
    <View style={styles.field}>
      <Search color={palette.outline} size={ICON_SIZE.inline} />
      <BareInput
        accessibilityLabel="Search memos"
        placeholder="Search memos and notes"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        value={query}
        onChangeText={onChange}
        style={styles.input}
      />
      {query !== '' && (
        <IconButton
          icon={X}
          hue="grey"
          size={ICON_SIZE.inline}
          accessibilityLabel="Clear search"
          onPress={() => onChange('')}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    marginHorizontal: SPACE.md,
    paddingLeft: SPACE.row,
    borderRadius: RADIUS.field,
    backgroundColor: palette.card,
  },
  input: { flex: 1, minWidth: 0 },
}));
