import {
  createContext,
  type ReactNode,
  useCallback,
  useContext,
  useEffect,
  useId,
  useLayoutEffect,
  useState,
} from 'react';
import { StyleSheet, View } from 'react-native';

const DOUBLE_TAP_INTERVAL_MS = 300;

type SetLayer = (layerId: string, content: ReactNode) => void;

const SetLayerContext = createContext<SetLayer>(() => {
  throw new Error('OverlayPortal must be rendered inside an OverlayHost.');
});

/** True briefly after `value` changes. */
function useHasJustChanged(value: unknown): boolean {
  const [settledValue, setSettledValue] = useState(value);
  useEffect(() => {
    const timeoutId = setTimeout(() => setSettledValue(value), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timeoutId);
  }, [value]);
  return value !== settledValue;
}

/**
 * Draws sheets and dialogs above its children. React Native's Modal is not used: it would sit
 * above the app lock, and iOS drops a share sheet that opens while a Modal is closing.
 */
export function OverlayHost({ children }: { children: ReactNode }) {
  const [layers, setLayers] = useState<ReadonlyMap<string, ReactNode>>(new Map());
  const setLayer = useCallback<SetLayer>((layerId, content) => {
    setLayers((currentLayers) => {
      const nextLayers = new Map(currentLayers);
      if (content === null) nextLayers.delete(layerId);
      else nextLayers.set(layerId, content);
      return nextLayers;
    });
  }, []);
  // The second tap of a double tap would hit whichever control the first one put under the finger.
  const shouldBlockTouches = useHasJustChanged([...layers.keys()].at(-1));

  return (
    <SetLayerContext value={setLayer}>
      <View aria-hidden={layers.size > 0} collapsable={false} style={styles.content}>
        {children}
      </View>
      {[...layers].map(([layerId, content], index) => (
        <View
          key={layerId}
          aria-hidden={index < layers.size - 1}
          collapsable={false}
          style={StyleSheet.absoluteFill}
        >
          {content}
        </View>
      ))}
      {shouldBlockTouches && <View collapsable={false} style={StyleSheet.absoluteFill} />}
    </SetLayerContext>
  );
}

/**
 * `children` render in the host, outside the screen's navigation context and one commit late.
 * Keep a text field's state in a component inside `children`, or its cursor jumps.
 */
export function OverlayPortal({ children }: { children: ReactNode }) {
  const setLayer = useContext(SetLayerContext);
  const layerId = useId();
  useLayoutEffect(() => setLayer(layerId, children), [setLayer, layerId, children]);
  useLayoutEffect(() => () => setLayer(layerId, null), [setLayer, layerId]);
  return null;
}

const styles = StyleSheet.create({ content: { flex: 1 } });
