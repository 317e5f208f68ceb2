import { useCallback, useMemo, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import type { DateTimePickers } from '../../../api/DateTimePickers';
import { useAndroidBack } from '../useAndroidBack';
import { createOverlay } from './createOverlay';
import { OverlayContext, type Overlay } from './useOverlay';

interface Layer {
  id: number;
  content: ReactNode;
  close(): void;
}

interface Props {
  dateTimePickers: DateTimePickers;
  children: ReactNode;
}

/** Renders overlays as plain views, so that toasts and the app lock can stay above them. */
export function OverlayProvider({ dateTimePickers, children }: Props): ReactElement {
  const [layers, setLayers] = useState<Layer[]>([]);
  const nextLayerId = useRef(0);
  const topLayer = layers.at(-1);

  const open: Overlay['open'] = useCallback(
    (render) =>
      new Promise((resolve) => {
        const id = nextLayerId.current++;
        const close: Parameters<typeof render>[0] = (result) => {
          setLayers((current) => current.filter((layer) => layer.id !== id));
          resolve(result);
        };
        const layer = { id, content: render(close), close };
        Keyboard.dismiss();
        setLayers((current) => [...current, layer]);
      }),
    [],
  );
  const overlay = useMemo(() => createOverlay(open, dateTimePickers), [open, dateTimePickers]);

  useAndroidBack(topLayer !== undefined, () => topLayer?.close());

  // `collapsable={false}` keeps native views from being reparented when `aria-hidden` changes.
  return (
    <OverlayContext value={overlay}>
      <View collapsable={false} aria-hidden={topLayer !== undefined} style={styles.content}>
        {children}
      </View>
      {layers.map((layer) => (
        <View
          key={layer.id}
          collapsable={false}
          aria-hidden={layer !== topLayer}
          style={StyleSheet.absoluteFill}
        >
          {layer.content}
        </View>
      ))}
    </OverlayContext>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 } });
