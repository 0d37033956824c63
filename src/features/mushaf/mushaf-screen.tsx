import { router, useIsFocused } from 'expo-router';
import { useKeepAwake } from 'expo-keep-awake';
import { useEffect, useEffectEvent, useLayoutEffect, useState, type ReactElement } from 'react';
import { Platform, StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useColors } from '@/components/appearance';
import { BadLink } from '@/components/empty-state';
import { Screen } from '@/components/screen';
import { DirectedView } from '@/components/ui/direction';
import { prepareRecitation } from '@/features/recitation/controls';
import { useLocale } from '@/locales';

import { BottomBar } from './bottom-bar';
import { DownloadPrompt } from './download-prompt';
import { readLink, type Destination, type LinkParams } from './link';
import { resumePageDownload } from './page-files';
import { Pager } from './pager';
import { createReader, ReaderContext, useReader, useReaderState } from './reader';
import { ReaderSheets } from './reader-sheets';
import { SpokenPage } from './spoken-page';
import { arrangement, stageFor, type Size } from './stage';
import { TopBar } from './top-bar';

/** Keeps a browser's address on the page in view, so that a reload does not undo the reading. */
function showInAddress(page: number): void {
  try {
    history.replaceState(history.state, '', `${location.pathname}?page=${page}`);
  } catch {
    // Safari limits how often the address may change. The next turn sets it again.
  }
}

/** Mounted only while the reader is the screen in front. */
function InFront(): null {
  const reader = useReader();
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  useEffect(() => {
    if (Platform.OS !== 'web') return;
    return reader.subscribe(({ page }, before) => {
      if (page !== before.page) showInAddress(page);
    });
  }, [reader]);
  return null;
}

function PageArea(): ReactElement {
  const window = useWindowDimensions();
  const [room, setRoom] = useState<Size | null>(null);
  const perLeaf = useReaderState((state) => state.perLeaf);
  const stage = room && stageFor(window, room);
  return (
    // Pages and their geometry have physical sides in either language.
    <DirectedView
      testID="page-area"
      direction="ltr"
      onLayout={({ nativeEvent: { layout } }) => {
        if (layout.width > 0 && layout.height > 0) setRoom({ width: layout.width, height: layout.height });
      }}
      style={styles.fill}
    >
      <SpokenPage />
      {stage?.perLeaf === perLeaf && <Pager key={perLeaf} stage={stage} />}
    </DirectedView>
  );
}

function ReaderScreen({ destination }: { destination: Destination }): ReactElement {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const focused = useIsFocused();
  const { perLeaf } = arrangement(useWindowDimensions());
  const [reader] = useState(() => createReader(destination, perLeaf));
  const open = useEffectEvent(() => reader.open(destination));
  const linkKey = JSON.stringify(destination);

  useLayoutEffect(() => reader.setState({ perLeaf }), [reader, perLeaf]);
  useEffect(() => open(), [linkKey]);
  useEffect(() => reader.follow(), [reader]);
  useEffect(resumePageDownload, []);
  useEffect(prepareRecitation, []);

  const frame = {
    backgroundColor: colors.page,
    paddingTop: insets.top,
    paddingBottom: insets.bottom,
    paddingHorizontal: Math.max(insets.left, insets.right),
  };
  return (
    <ReaderContext value={reader}>
      <GestureHandlerRootView style={styles.fill}>
        <View style={[styles.fill, frame]}>
          <TopBar />
          <PageArea />
          <DownloadPrompt />
          <BottomBar />
        </View>
      </GestureHandlerRootView>
      {focused && <ReaderSheets />}
      {focused && <InFront />}
    </ReaderContext>
  );
}

export function MushafScreen({ params }: { params: LinkParams }): ReactElement {
  const t = useLocale();
  const link = readLink(params);
  if (link.kind !== 'bad') return <ReaderScreen destination={link} />;
  return (
    <Screen>
      <BadLink
        hint={link.explain(t)}
        action={{ label: t.mushaf.link.openIndex, onPress: () => router.replace('/quran') }}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
