import { router, useIsFocused } from 'expo-router';
import { createContext, use, type ReactElement, type ReactNode, type Ref } from 'react';
import {
  FlatList,
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  View,
  type FlatListProps,
  type ScrollViewInstance,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Size, Space } from '@/constants/tokens';
import { useLocale } from '@/locales';

import { useColors } from './appearance';
import { IconButton } from './ui/button';
import { Text } from './ui/text';

/** What stands at the foot of every screen: the mini player. It takes room, so it covers nothing. */
export const DockContext = createContext<ReactNode>(null);

/** A link may have opened this screen with nothing behind it. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

interface ShellProps {
  title?: string;
  subtitle?: string;
  /** One of the five tabs: it has no back button, and the tab bar takes the bottom inset. */
  tab?: boolean;
  /** Buttons at the far end of the header. */
  actions?: ReactNode;
  /** The darker page behind groups of settings. */
  settings?: boolean;
  gutter?: number;
  /** False on the full player, which replaces the mini player. */
  dock?: boolean;
  /** Stays in view below the scrolling content. */
  footer?: ReactNode;
  testID?: string;
}

function Shell({
  tab,
  actions,
  settings,
  dock = true,
  footer,
  testID,
  children,
}: ShellProps & { children: ReactNode }): ReactElement {
  const colors = useColors();
  const t = useLocale();
  const insets = useSafeAreaInsets();
  const docked = use(DockContext);
  const focused = useIsFocused();
  const frame = {
    backgroundColor: settings ? colors.settingsPage : colors.page,
    paddingTop: insets.top,
    paddingBottom: tab ? 0 : insets.bottom,
    paddingHorizontal: Math.max(insets.left, insets.right),
  };
  return (
    <View testID={testID} style={[styles.fill, frame]}>
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        {(!tab || actions) && (
          <View style={[styles.column, styles.bar]}>
            {!tab && <IconButton icon="chevron-back" label={t.common.back} onPress={goBack} />}
            <View style={styles.actions}>{actions}</View>
          </View>
        )}
        {children}
        {footer ? <View style={[styles.column, styles.footer]}>{footer}</View> : null}
      </KeyboardAvoidingView>
      {dock && focused && <View style={styles.column}>{docked}</View>}
    </View>
  );
}

function Heading({ title, subtitle }: ShellProps): ReactNode {
  if (!title) return null;
  return (
    <View style={styles.heading}>
      <Text variant="title" role="heading" centered>
        {title}
      </Text>
      {subtitle ? (
        <Text variant="small" color="muted" centered>
          {subtitle}
        </Text>
      ) : null}
    </View>
  );
}

function spacing({ gutter = Space.md, tab, actions }: ShellProps): object {
  return { paddingHorizontal: gutter, paddingTop: tab && !actions ? Space.lg : 0, paddingBottom: Space.lg };
}

/** A scrolling screen. It owns the insets, the width, the header and the keyboard. */
export function Screen({
  children,
  scrollRef,
  ...shell
}: ShellProps & { children: ReactNode; scrollRef?: Ref<ScrollViewInstance> }): ReactElement {
  return (
    <Shell {...shell}>
      <ScrollView
        ref={scrollRef}
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.column, styles.content, spacing(shell)]}
      >
        <Heading {...shell} />
        {children}
      </ScrollView>
    </Shell>
  );
}

interface ListProps<Item> extends ShellProps {
  /** Scrolls with the rows, under the title. */
  header?: ReactNode;
  list: FlatListProps<Item>;
  listRef?: Ref<FlatList<Item>>;
}

/** A screen of many rows, of which only those near the view are mounted. */
export function ListScreen<Item>({ header, list, listRef, ...shell }: ListProps<Item>): ReactElement {
  return (
    <Shell {...shell}>
      <FlatList
        ref={listRef}
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode={process.env.EXPO_OS === 'web' ? 'none' : 'on-drag'}
        windowSize={7}
        ItemSeparatorComponent={RowGap}
        {...list}
        ListHeaderComponent={
          <View style={styles.listHeader}>
            <Heading {...shell} />
            {header}
          </View>
        }
        contentContainerStyle={[styles.column, spacing(shell), list.contentContainerStyle]}
      />
    </Shell>
  );
}

function RowGap(): ReactElement {
  return <View style={styles.rowGap} />;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: { width: '100%', maxWidth: Size.content, alignSelf: 'center' },
  bar: { flexDirection: 'row', paddingHorizontal: Space.md, paddingVertical: Space.sm },
  actions: { flex: 1, flexDirection: 'row', justifyContent: 'flex-end', gap: Space.sm },
  heading: { gap: Space.xs },
  content: { flexGrow: 1, gap: Space.md },
  listHeader: { gap: Space.md, paddingBottom: Space.md },
  footer: { paddingHorizontal: Space.md, paddingVertical: Space.sm },
  rowGap: { height: Space.sm },
});
