import type { MemoVersion } from '@preread/core/records';
import { StyleSheet, View } from 'react-native';
import { Toolbar } from '@/components/common';
import { Copy, Gauge, Mail, MessageCircleQuestionMark, Share } from '@/components/icons';
import { useAppNavigation, useAppStore } from '@/hooks';
import { selectCanUseModel } from '@/stores';
import { SPACE } from '@/theme';
import { RefineBar } from './RefineBar';
import { useTextExport } from './useTextExport';

interface MemoFooterProps {
  version: MemoVersion;
  onRefinementSettled(): void;
}

export function MemoFooter({ version, onRefinementSettled }: MemoFooterProps) {
  const { memoId } = version;
  const navigation = useAppNavigation();
  const isPro = useAppStore('entitlement', (state) => state.isPro);
  const isDisabled = useAppStore('model', (state) => !selectCanUseModel(state, memoId));
  const { copyMemo, shareMemo, emailMemo } = useTextExport(version);

  function openProScreen(name: 'Review' | 'ToughQuestions') {
    if (isPro) navigation.navigate(name, { memoId });
    else navigation.navigate('Paywall', { nextRoute: { name, params: { memoId } } });
  }

  const actions = [
    { icon: Mail, label: 'Email to myself', onPress: emailMemo },
    { icon: Copy, label: 'Copy', onPress: copyMemo },
    { icon: Share, label: 'Share', onPress: shareMemo },
    { icon: Gauge, label: 'Review', isDisabled, onPress: () => openProScreen('Review') },
    {
      icon: MessageCircleQuestionMark,
      label: 'Tough questions',
      isDisabled,
      onPress: () => openProScreen('ToughQuestions'),
    },
  ];
  return (
    <View style={styles.footer}>
      <RefineBar version={version} isDisabled={isDisabled} onSettled={onRefinementSettled} />
      <View style={styles.toolbar}>
        <Toolbar actions={actions} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // Both bars reach into the footer's padding, to leave a small screen to the memo.
  footer: { gap: SPACE.xs, marginHorizontal: -SPACE.md, marginVertical: -SPACE.sm },
  toolbar: { paddingHorizontal: SPACE.sm },
});
