import { useEffect, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { v4 as uuid } from 'uuid';

import type { Masks } from '../../hooks/copy/useMasks';
import { DARK } from '../../hooks/theme/colors';
import {
  draggedRect,
  gripAt,
  isWorthMasking,
  type Grip,
  type Point,
  type Rect,
} from '../../provider/copy/masks';

/** Half of a thumb's target, around the selected mask's corner. */
const REACH = 22;

/** Lies over the picture. A drag draws, moves or resizes a mask, and a tap selects one. */
export function MaskSurface({ masks, selected, select, put }: Masks): ReactElement {
  const [size, setSize] = useState({ width: 1, height: 1 });
  const grip = useRef<Grip | null>(null);
  const outline = useSharedValue<Rect | null>(null);
  useEffect(() => outline.set(selected ?? null), [outline, selected]);

  const inFractions = ({ x, y }: Point): Point => ({ x: x / size.width, y: y / size.height });

  function take(touch: Point) {
    grip.current = gripAt(inFractions(touch), masks, selected, inFractions({ x: REACH, y: REACH }));
    select(grip.current.mode === 'draw' ? null : grip.current.mask.id);
  }

  function follow(touch: Point) {
    if (grip.current) outline.set(draggedRect(grip.current, inFractions(touch)));
  }

  function release(touch: Point, wasFinished: boolean) {
    const held = grip.current;
    if (!held) return;
    const before = held.mode === 'draw' ? null : held.mask;
    const rect = draggedRect(held, inFractions(touch));
    if (!wasFinished || (!before && !isWorthMasking(rect))) return outline.set(before);
    const id = before?.id ?? uuid();
    put({ ...rect, id });
    select(id);
  }

  const drag = Gesture.Pan().runOnJS(true).minDistance(2).maxPointers(1);
  drag.onBegin(take).onUpdate(follow).onEnd(release);
  const outlineStyle = useAnimatedStyle(() => {
    const rect = outline.value;
    return {
      opacity: rect ? 1 : 0,
      width: (rect?.width ?? 0) * size.width,
      height: (rect?.height ?? 0) * size.height,
      transform: [
        { translateX: (rect?.x ?? 0) * size.width },
        { translateY: (rect?.y ?? 0) * size.height },
      ],
    };
  }, [outline, size]);

  return (
    <GestureDetector gesture={drag}>
      <View
        collapsable={false}
        style={styles.surface}
        onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
      >
        <Animated.View style={[styles.outline, outlineStyle]}>
          <View style={styles.corner} />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

// The dark theme's accent in both themes, as it lies on black.
const styles = StyleSheet.create({
  surface: { flex: 1 },
  outline: {
    position: 'absolute',
    pointerEvents: 'none',
    alignItems: 'flex-end',
    justifyContent: 'flex-end',
    borderWidth: 2,
    borderColor: DARK.accent,
    backgroundColor: 'rgba(0, 0, 0, 0.6)',
  },
  corner: { width: 18, height: 18, margin: -6, borderRadius: 9, backgroundColor: DARK.accent },
});
