import {
  createContext,
  type ReactNode,
  useCallback,
  useContext,
  useId,
  useLayoutEffect,
  useState,
} from 'react';
import { StyleSheet, View } from 'react-native';

type SetLayer = (layerId: string, content: ReactNode) => void;

const SetLayerContext = createContext<SetLayer>(() => {
  throw new Error('OverlayPortal must be rendered inside an OverlayHost.');
});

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
