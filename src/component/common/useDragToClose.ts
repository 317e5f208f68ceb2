import { useEffect, useRef, useState } from 'react';
import { Animated, PanResponder, type GestureResponderHandlers } from 'react-native';
import { animateValue } from './animation';

const CLOSE_DISTANCE = 90;
/** In points per millisecond. */
const CLOSE_VELOCITY = 0.8;

interface DragToClose {
  dragOffset: Animated.Value;
  dragHandlers: GestureResponderHandlers;
}

/** Tracks a downward drag, and calls `onClose` when it ends far or fast enough. */
export function useDragToClose(onClose: () => void): DragToClose {
  const onCloseRef = useRef(onClose);
  useEffect(() => {
    onCloseRef.current = onClose;
  });

  // Created once: a PanResponder holds the state of the gesture in progress.
  const [dragToClose] = useState(() => {
    const dragOffset = new Animated.Value(0);
    const { panHandlers } = PanResponder.create({
      onStartShouldSetPanResponder: () => true,
      onPanResponderTerminationRequest: () => false,
      onPanResponderMove: (_event, { dy }) => dragOffset.setValue(Math.max(dy, 0)),
      onPanResponderRelease: (_event, { dy, vy }) => {
        if (dy > CLOSE_DISTANCE || (dy > 0 && vy > CLOSE_VELOCITY)) onCloseRef.current();
        // Also after `onClose`, because the owner may keep the sheet open to confirm a discard.
        animateValue(dragOffset, 0);
      },
      onPanResponderTerminate: () => animateValue(dragOffset, 0),
    });
    return { dragOffset, dragHandlers: panHandlers };
  });
  return dragToClose;
}
