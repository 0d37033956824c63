import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';

import { Radius, Size } from '@/constants/tokens';
import { clamp } from '@/lib/numbers';
import { useLocale, type Direction } from '@/locales';

import { useColors } from '../appearance';
import { DirectedView } from './direction';

const THUMB = 20;

interface Props {
  label: string;
  value: number;
  min: number;
  max: number;
  /** How far an assistive "increment" moves. Dragging gives any whole number. */
  step?: number;
  /** The way in which the value grows; by default that of the language. */
  direction?: Direction;
  /** The value under the finger while it is down, then null. */
  onPreview?: (value: number | null) => void;
  onChange: (value: number) => void;
  testID?: string;
}

export function Slider({
  label,
  value,
  min,
  max,
  step = 1,
  direction,
  onPreview,
  onChange,
  testID,
}: Props): ReactElement {
  const colors = useColors();
  const t = useLocale();
  const flow = direction ?? t.direction;
  const [dragged, setDragged] = useState<number | null>(null);
  const frame = useRef({ left: 0, width: 0 });

  const valueAt = ({ nativeEvent }: GestureResponderEvent): number => {
    const { left, width } = frame.current;
    const fraction = clamp((nativeEvent.pageX - left - THUMB / 2) / (width - THUMB), 0, 1);
    return Math.round(min + (flow === 'rtl' ? 1 - fraction : fraction) * (max - min));
  };
  const preview = (next: number | null): void => {
    setDragged(next);
    onPreview?.(next);
  };
  const filled = max > min ? clamp(((dragged ?? value) - min) / (max - min), 0, 1) : 0;

  return (
    <DirectedView
      direction={flow}
      testID={testID}
      accessible
      role="slider"
      aria-label={label}
      aria-valuemin={min}
      aria-valuemax={max}
      aria-valuenow={Math.round(dragged ?? value)}
      accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
      onAccessibilityAction={({ nativeEvent }) =>
        onChange(clamp(value + (nativeEvent.actionName === 'increment' ? step : -step), min, max))
      }
      onLayout={({ nativeEvent }) => (frame.current.width = nativeEvent.layout.width)}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={(event) => {
        frame.current.left = event.nativeEvent.pageX - event.nativeEvent.locationX;
        preview(valueAt(event));
        // On Android, this keeps a scrolling parent from taking the drag.
        return true;
      }}
      onResponderMove={(event) => preview(valueAt(event))}
      onResponderRelease={(event) => {
        preview(null);
        onChange(valueAt(event));
      }}
      onResponderTerminate={() => preview(null)}
      style={styles.slider}
    >
      <View style={[styles.track, { flex: filled, backgroundColor: colors.gold }]} />
      <View style={[styles.thumb, { backgroundColor: colors.accent }]} />
      <View style={[styles.track, { flex: 1 - filled, backgroundColor: colors.divider }]} />
    </DirectedView>
  );
}

const styles = StyleSheet.create({
  slider: {
    flexDirection: 'row',
    alignItems: 'center',
    height: Size.touch,
    pointerEvents: 'box-only',
    userSelect: 'none',
  },
  track: { height: 4, borderRadius: Radius.pill },
  thumb: { width: THUMB, height: THUMB, borderRadius: Radius.pill },
});
