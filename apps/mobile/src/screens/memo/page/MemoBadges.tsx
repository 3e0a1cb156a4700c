import type { Memo, MemoVersion } from '@preread/core/records';
import { formatQuantity } from '@preread/core/text';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, OptionSheet, Tag, Touchable } from '@/components/common';
import { getFormatAppearance } from '@/components/formatAppearance';
import { ChevronDown } from '@/components/icons';
import { useAppStore } from '@/hooks';
import { isVersionInFormat, selectVersions } from '@/stores';
import { createThemedStyles, ICON_SIZE, SPACE, usePalette } from '@/theme';
import { buildVersionOptions, getVersionName } from '../versionLabels';

function VersionSwitcher({ version: { id, memoId } }: { version: MemoVersion }) {
  const styles = useStyles();
  const palette = usePalette();
  const versions = useAppStore('library', (state) => selectVersions(state, memoId));
  const switchVersion = useAppStore('library', (state) => state.switchVersion);
  const [isOpen, setIsOpen] = useState(false);
  const versionName = getVersionName(versions, id);
  return (
    <>
      <Touchable
        aria-label={`${versionName} of ${versions.length}`}
        accessibilityHint="Lists every version"
        onPress={() => setIsOpen(true)}
        style={styles.switcher}
      >
        <AppText variant="labelStrong" hue="blue">
          {id === versions.at(-1)?.id ? versionName : `${versionName} of ${versions.length}`}
        </AppText>
        <ChevronDown color={palette.hues.blue.text} size={ICON_SIZE.inline} />
      </Touchable>
      {isOpen && (
        <OptionSheet
          title="Versions"
          options={buildVersionOptions(versions)}
          selectedKey={id}
          onSelect={(versionId) => switchVersion(memoId, versionId)}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

export function MemoBadges({ memo, version }: { memo: Memo; version: MemoVersion }) {
  const styles = useStyles();
  return (
    <View style={styles.badges}>
      {isVersionInFormat(version, memo) && (
        <Tag label={memo.formatName} icon={getFormatAppearance(memo.formatKey).icon} hue="grey" />
      )}
      <Tag label={formatQuantity(version.wordCount, 'word')} hue="grey" />
      <VersionSwitcher version={version} />
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  badges: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACE.xs,
    marginVertical: -SPACE.xs,
    paddingBottom: SPACE.xs,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: palette.hairline,
  },
  switcher: { flexDirection: 'row', alignItems: 'center', gap: 2, marginLeft: 'auto' },
}));
