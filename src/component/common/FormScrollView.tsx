import {
  createContext,
  useEffect,
  useEffectEvent,
  useRef,
  type ReactElement,
  type ReactNode,
  type RefObject,
} from 'react';
import {
  Keyboard,
  ScrollView,
  StyleSheet,
  View,
  type HostInstance,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { spacing } from './theme';

/** A text field stores its input here while it has the focus. */
export const FocusedInputContext = createContext<RefObject<HostInstance | null> | null>(null);

interface Props {
  contentStyle: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A ScrollView that keeps the focused text field visible when the keyboard shrinks it. */
export function FormScrollView({ contentStyle, children }: Props): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const focusedInputRef = useRef<HostInstance>(null);
  const scrollOffset = useRef(0);
  const viewportHeight = useRef(0);

  function revealFocusedInput(): void {
    if (contentRef.current === null) return;
    focusedInputRef.current?.measureLayout(contentRef.current, (_left, top, _width, height) => {
      const y = top + height + spacing.lg - viewportHeight.current;
      if (y > scrollOffset.current) scrollViewRef.current?.scrollTo({ y });
    });
  }

  // iOS limits `scrollTo` by the size that the view has while it is still shrinking.
  const handleKeyboardShown = useEffectEvent(revealFocusedInput);
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => handleKeyboardShown());
    return () => subscription.remove();
  }, []);

  return (
    <ScrollView
      ref={scrollViewRef}
      // Focusable, so that a hardware keyboard can scroll content that has no control.
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={16}
      onScroll={({ nativeEvent }) => {
        scrollOffset.current = nativeEvent.contentOffset.y;
      }}
      onLayout={({ nativeEvent }) => {
        viewportHeight.current = nativeEvent.layout.height;
        revealFocusedInput();
      }}
      contentContainerStyle={styles.contentContainer}
    >
      <View ref={contentRef} collapsable={false} style={contentStyle}>
        <FocusedInputContext value={focusedInputRef}>{children}</FocusedInputContext>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ contentContainer: { flexGrow: 1 } });
