import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { useEffect, useState, type ReactElement } from 'react';
import { Animated, Image, StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../common/IconButton';
import { NavigationBar } from '../common/NavigationBar';
import { Text } from '../common/Text';
import { spacing, useTheme } from '../common/theme';
import { MAX_SCALE, MIN_SCALE, type Size } from './imageZoom';
import { useImageZoom } from './useImageZoom';

/** Both systems decode an image at its layout size, so it is laid out larger and scaled down. */
const LAYOUT_SCALE = 3;
const ZOOM_BUTTON_FACTOR = 2;

/** `x` and `y` are fractions of the viewport. */
const PAN_ACTIONS = [
  { name: 'showLeft', label: 'Show more on the left', x: 0.5, y: 0 },
  { name: 'showRight', label: 'Show more on the right', x: -0.5, y: 0 },
  { name: 'showAbove', label: 'Show more above', x: 0, y: 0.5 },
  { name: 'showBelow', label: 'Show more below', x: 0, y: -0.5 },
];

interface Props {
  source: { uri: string };
  title: string;
  onClose(): void;
}

export function ImageViewer({ source, title, onClose }: Props): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const [viewport, setViewport] = useState<Size>(useWindowDimensions());
  const [imageSize, setImageSize] = useState<Size | null>(null);
  const zoom = useImageZoom(viewport, imageSize ?? viewport);
  const { scale, x: translateX, y: translateY } = zoom.animatedValues;

  // The size only limits panning, so a failure leaves the viewport as the limit.
  useEffect(() => {
    Image.getSize(
      source.uri,
      (width, height) => setImageSize({ width, height }),
      () => undefined,
    );
  }, [source.uri]);

  const barStyle = {
    paddingLeft: insets.left + spacing.lg,
    paddingRight: insets.right + spacing.lg,
  };
  return (
    <GestureHandlerRootView style={StyleSheet.absoluteFill}>
      <View
        role="dialog"
        aria-modal
        aria-label={`${title}, full screen`}
        onAccessibilityEscape={onClose}
        style={[styles.page, { backgroundColor: colors.background }]}
      >
        <View style={[styles.header, barStyle, { paddingTop: Math.max(insets.top, spacing.lg) }]}>
          <NavigationBar title={title} onClose={onClose} />
        </View>
        <GestureDetector gesture={zoom.gesture}>
          <View
            accessible
            role="img"
            aria-label={title}
            accessibilityActions={PAN_ACTIONS.map(({ name, label }) => ({ name, label }))}
            onAccessibilityAction={({ nativeEvent }) => {
              const action = PAN_ACTIONS.find(({ name }) => name === nativeEvent.actionName);
              if (!action) return;
              zoom.panBy({ x: action.x * viewport.width, y: action.y * viewport.height });
            }}
            onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setViewport(layout)}
            style={[styles.viewport, { backgroundColor: colors.surfaceMuted }]}
          >
            <Animated.View
              style={[
                styles.imageFrame,
                {
                  width: viewport.width * LAYOUT_SCALE,
                  height: viewport.height * LAYOUT_SCALE,
                  transform: [
                    { translateX },
                    { translateY },
                    { scale },
                    { scale: 1 / LAYOUT_SCALE },
                  ],
                },
              ]}
            >
              <Image aria-hidden source={source} resizeMode="contain" style={styles.image} />
            </Animated.View>
          </View>
        </GestureDetector>
        <View
          style={[styles.toolbar, barStyle, { paddingBottom: Math.max(insets.bottom, spacing.md) }]}
        >
          <IconButton
            icon={ZoomOut}
            label="Zoom out"
            disabled={zoom.settledScale <= MIN_SCALE}
            onPress={() => zoom.zoomBy(1 / ZOOM_BUTTON_FACTOR)}
          />
          <Text aria-live="polite" weight="medium" align="center" style={styles.scaleText}>
            {`${Math.round(zoom.settledScale * 100)}%`}
          </Text>
          <IconButton
            icon={ZoomIn}
            label="Zoom in"
            disabled={zoom.settledScale >= MAX_SCALE}
            onPress={() => zoom.zoomBy(ZOOM_BUTTON_FACTOR)}
          />
        </View>
      </View>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  header: { paddingBottom: spacing.md },
  viewport: { flex: 1, alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  imageFrame: { position: 'absolute', pointerEvents: 'none' },
  image: { width: '100%', height: '100%' },
  toolbar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    paddingTop: spacing.md,
  },
  scaleText: { minWidth: 48 },
});
