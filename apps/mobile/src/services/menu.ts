import type { ReactNode } from 'react';

export interface MenuAction {
  title: string;
  isDestructive?: boolean;
  isDisabled?: boolean;
  onPress(): void;
}

export interface MenuProps {
  accessibilityLabel: string;
  actions: readonly MenuAction[];
  /** The trigger's content. The menu handles the press. */
  children: ReactNode;
}
