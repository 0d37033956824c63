import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { Animated, Platform, StyleSheet, View, type GestureResponderEvent } from 'react-native';

import { Radius, Space } from '@/constants/tokens';
import { useLocale } from '@/locales';

import { useColors, useReducedMotion } from './appearance';
import { IconButton } from './ui/button';
import { Icon } from './ui/icon';

/** How far a finger moves before it is a swipe and no longer a press. */
const SLOP = 12;
const DELETING_DISTANCE = 96;
const SETTLE_MS = 140;

interface Props {
  /** Names the delete button, which does the same for those who cannot swipe. */
  label: string;
  /** Must remove the row. */
  onDelete: () => void;
  /** Another button, above the delete button. */
  action?: ReactNode;
  children: ReactNode;
  testID?: string;
}

/** A card that a swipe towards the start of the line deletes. The other way is the system's "back". */
export function SwipeToDelete({ label, onDelete, action, children, testID }: Props): ReactElement {
  const colors = useColors();
  const still = useReducedMotion();
  const sign = useLocale().direction === 'rtl' ? 1 : -1;
  const [shift] = useState(() => new Animated.Value(0));
  const [swiping, setSwiping] = useState(false);
  const frame = useRef({ x: 0, y: 0, width: 0 });

  const travel = ({ nativeEvent }: GestureResponderEvent): number =>
    Math.max(0, sign * (nativeEvent.pageX - frame.current.x));
  const settle = (deleting: boolean): void =>
    Animated.timing(shift, {
      toValue: deleting ? sign * frame.current.width : 0,
      duration: still ? 0 : SETTLE_MS,
      useNativeDriver: Platform.OS !== 'web',
    }).start(() => (deleting ? onDelete() : setSwiping(false)));

  return (
    <View
      testID={testID}
      onStartShouldSetResponderCapture={({ nativeEvent }) => {
        frame.current.x = nativeEvent.pageX;
        frame.current.y = nativeEvent.pageY;
        return false;
      }}
      onMoveShouldSetResponderCapture={(event) =>
        travel(event) > Math.max(SLOP, 2 * Math.abs(event.nativeEvent.pageY - frame.current.y))
      }
      onResponderGrant={() => {
        setSwiping(true);
        // On Android, this keeps the list from taking the drag.
        return true;
      }}
      onResponderMove={(event) => shift.setValue(sign * travel(event))}
      onResponderTerminationRequest={() => false}
      onResponderRelease={(event) => settle(travel(event) >= DELETING_DISTANCE)}
      onResponderTerminate={() => settle(false)}
      onLayout={({ nativeEvent }) => (frame.current.width = nativeEvent.layout.width)}
      // A mouse that lets go over the card would otherwise also click it.
      style={[styles.frame, swiping && styles.inert]}
    >
      {swiping && (
        <View style={[StyleSheet.absoluteFill, styles.behind, { backgroundColor: colors.danger }]}>
          <Icon name="trash" color="page" />
        </View>
      )}
      <Animated.View
        style={[styles.card, { backgroundColor: colors.card, transform: [{ translateX: shift }] }]}
      >
        {children}
        <View>
          {action}
          <IconButton kind="plain" color="muted" icon="trash-outline" label={label} onPress={onDelete} />
        </View>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    borderRadius: Radius.card,
    overflow: 'hidden',
    userSelect: 'none',
    ...Platform.select({ web: { touchAction: 'pan-y' } }),
  },
  inert: { pointerEvents: 'box-only' },
  behind: {
    marginStart: Radius.card,
    alignItems: 'flex-end',
    justifyContent: 'center',
    paddingHorizontal: Space.lg,
  },
  card: { flexDirection: 'row', alignItems: 'center', paddingEnd: Space.xs, borderRadius: Radius.card },
});
