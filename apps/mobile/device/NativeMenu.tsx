import { MenuView, type MenuComponentRef } from '@react-native-menu/menu';
import { useRef } from 'react';
import { Platform, View } from 'react-native';
import type { MenuProps } from '@/services';

/** Android's menu opens only on a touch, which TalkBack does not send. VoiceOver does. */
const ACCESSIBILITY_ACTIONS = Platform.select({ android: [{ name: 'activate' }] });

export function NativeMenu({ accessibilityLabel, actions, children }: MenuProps) {
  const menuRef = useRef<MenuComponentRef>(null);
  return (
    <MenuView
      ref={menuRef}
      isAnchoredToRight
      actions={actions.map(({ title, isDestructive = false, isDisabled = false }, index) => ({
        id: String(index),
        title,
        attributes: { destructive: isDestructive, disabled: isDisabled },
      }))}
      onPressAction={({ nativeEvent }) => actions[Number(nativeEvent.event)]?.onPress()}
    >
      <View
        accessible
        accessibilityRole="button"
        accessibilityLabel={accessibilityLabel}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={() => menuRef.current?.show()}
      >
        {children}
      </View>
    </MenuView>
  );
}
