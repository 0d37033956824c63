import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';

import { CardShadow } from '@/constants/colors';
import { Radius, Size, Space } from '@/constants/tokens';

import { useColors } from './appearance';
import { Text } from './ui/text';
import { Touchable } from './ui/touchable';

const ABOVE_TABS_AND_PLAYER = 136;

interface Notice {
  text: string;
  action?: { label: string; onPress: () => void };
}

/** Shows a short message, with an action such as undo. */
export function notify(text: string, action?: Notice['action']): void {
  const props: Notice = { text, action };
  // A sheet that closes in the same tap takes its own host away, so wait until it has gone.
  setTimeout(() =>
    Toast.show({ type: 'notice', props, visibilityTime: action || text.length > 40 ? 6000 : 2500 }),
  );
}

function NoticeView({ text, action }: Notice): ReactElement {
  const colors = useColors();
  const act = (): void => {
    Toast.hide();
    action?.onPress();
  };
  return (
    <View role="alert" style={[styles.notice, { backgroundColor: colors.text }]}>
      <Text variant="small" color="page" style={styles.text}>
        {text}
      </Text>
      {action && (
        <Touchable label={action.label} onPress={act} style={styles.action}>
          <Text variant="label" color="page" style={styles.actionText}>
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const config: ToastConfig = {
  notice: ({ props, isVisible }) => (isVisible ? <NoticeView {...(props as Notice)} /> : null),
};

export function ToastHost(): ReactElement {
  const insets = useSafeAreaInsets();
  return <Toast config={config} position="bottom" bottomOffset={insets.bottom + ABOVE_TABS_AND_PLAYER} />;
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: Space.md,
    maxWidth: '92%',
    minHeight: Size.touch,
    paddingHorizontal: Space.md,
    borderRadius: Radius.card,
    boxShadow: CardShadow,
  },
  text: { flexShrink: 1, paddingVertical: Space.sm },
  action: { justifyContent: 'center', minHeight: Size.touch, minWidth: Size.touch },
  actionText: { textDecorationLine: 'underline' },
});
