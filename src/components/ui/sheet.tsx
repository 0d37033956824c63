import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Radius, Size, Space } from '@/constants/tokens';
import { useLocale } from '@/locales';

import { useColors, useReducedMotion } from '../appearance';
import { ToastHost } from '../toast';
import { IconButton } from './button';
import { DirectedView } from './direction';
import { Text } from './text';

interface Props {
  title: string;
  onClose: () => void;
  children: ReactNode;
  /** Stays in view below the scrolling content: the place for a save button. */
  footer?: ReactNode;
  testID?: string;
}

/** Open for as long as it is rendered. iOS presents one modal at a time, so show one sheet at a time. */
export function Sheet({ title, onClose, children, footer, testID }: Props): ReactElement {
  const colors = useColors();
  const t = useLocale();
  const insets = useSafeAreaInsets();
  const still = useReducedMotion();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      animationType={still ? 'none' : 'fade'}
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onClose}
    >
      <DirectedView direction={t.direction} style={[styles.fill, { backgroundColor: colors.scrim }]}>
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
        <KeyboardAvoidingView behavior="padding" style={[styles.fill, styles.anchor]}>
          <View
            testID={testID}
            style={[
              styles.sheet,
              { backgroundColor: colors.page, borderColor: colors.divider, paddingBottom: insets.bottom },
            ]}
          >
            <View style={[styles.handle, { backgroundColor: colors.divider }]} />
            <View style={styles.header}>
              <Text variant="strong" role="heading" style={styles.fill}>
                {title}
              </Text>
              <IconButton icon="close" label={t.common.close} onPress={onClose} />
            </View>
            <ScrollView
              tabIndex={0}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={styles.content}
            >
              {children}
            </ScrollView>
            {footer ? <View style={styles.footer}>{footer}</View> : null}
          </View>
        </KeyboardAvoidingView>
        <ToastHost />
      </DirectedView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  anchor: { justifyContent: 'flex-end', alignItems: 'center', pointerEvents: 'box-none' },
  sheet: {
    width: '100%',
    maxWidth: Size.sheet,
    maxHeight: '80%',
    borderWidth: StyleSheet.hairlineWidth,
    borderBottomWidth: 0,
    borderTopLeftRadius: Radius.hero,
    borderTopRightRadius: Radius.hero,
  },
  handle: { alignSelf: 'center', width: 36, height: 4, marginTop: Space.sm, borderRadius: Radius.pill },
  header: { flexDirection: 'row', alignItems: 'center', gap: Space.sm, paddingHorizontal: Space.md },
  content: { gap: Space.md, padding: Space.md, paddingTop: Space.sm },
  footer: { gap: Space.sm, paddingHorizontal: Space.md, paddingTop: Space.sm, paddingBottom: Space.md },
});
