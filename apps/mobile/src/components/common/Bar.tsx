import { createContext } from 'react';
import { View, type ViewProps } from 'react-native';

export const IsInBarContext = createContext(false);

/** A view that cannot scroll, so its text grows only to `BAR_FONT_SCALE_LIMIT`. */
export function Bar(viewProps: ViewProps) {
  return (
    <IsInBarContext value>
      <View {...viewProps} />
    </IsInBarContext>
  );
}
