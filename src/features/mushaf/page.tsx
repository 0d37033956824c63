import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useReadingScale, useScheme } from '@/components/appearance';
import { Loaded, useLoaded } from '@/components/loaded';
import { Script } from '@/constants/tokens';

import { FlowingText } from './flowing-text';
import { imageGeometry, type Geometry } from './geometry';
import { Covers, Shading } from './marks';
import { loadPage, type PageContent } from './page-content';
import { PageImage } from './page-image';
import { useReaderPreferences } from './preferences';
import { PrintedText } from './printed-text';
import { useReader } from './reader';
import { slotLeft, type Stage } from './stage';
import { textFrame } from './typeset';
import { usePageImage } from './use-page-image';

interface TextProps {
  content: PageContent;
  stage: Stage;
  onGeometry: (geometry: Geometry) => void;
}

/** The printed lines, unless the user asks for the translation or for larger letters than they can have. */
function PageText({ content, stage, onGeometry }: TextProps): ReactElement {
  const translated = useReaderPreferences(({ view }) => view === 'translation');
  const scale = useReadingScale() * useWindowDimensions().fontScale;
  const fontSize = Math.round(Script.quran.size * scale);
  const frame = textFrame(content.page, content.lines.length, stage);
  return translated || (scale > 1 && fontSize > frame.fontSize) ? (
    <FlowingText
      content={content}
      slotWidth={stage.slotWidth}
      fontSize={fontSize}
      translated={translated}
      onGeometry={onGeometry}
    />
  ) : (
    <PrintedText content={content} frame={frame} onGeometry={onGeometry} />
  );
}

function useReport(page: number, geometry: Geometry | undefined, lacksImage: boolean): void {
  const reader = useReader();
  useEffect(() => {
    reader.setState((state) => ({
      geometry: { ...state.geometry, [page]: geometry },
      lacksImage: { ...state.lacksImage, [page]: lacksImage },
    }));
    return () =>
      reader.setState((state) => ({
        geometry: withoutPage(state.geometry, page),
        lacksImage: withoutPage(state.lacksImage, page),
      }));
  }, [reader, page, geometry, lacksImage]);
}

function withoutPage<Value>(byPage: Record<number, Value>, page: number): Record<number, Value> {
  return Object.fromEntries(Object.entries(byPage).filter(([key]) => Number(key) !== page));
}

interface Props {
  page: number;
  stage: Stage;
  inView: boolean;
  sharp: boolean;
}

/** One page: its image, or text for as long as there is none. Recitation re-renders only the marks. */
export function Page({ page, stage, inView, sharp }: Props): ReactElement {
  const loaded = useLoaded(loadPage, page);
  const content = loaded.data;
  const wantsImage = useReaderPreferences(({ view }) => view === 'image') && content?.hasBoxes !== false;
  const brightness = useReaderPreferences((preferences) => preferences.nightBrightness);
  const ink = { opacity: useScheme() === 'dark' ? brightness / 100 : 1 };
  const { uri, uncached, lacking, reject } = usePageImage(page, wantsImage, inView);
  const [drawnUri, setDrawnUri] = useState<string>();
  const [textGeometry, setTextGeometry] = useState<Geometry>();

  const asText = !wantsImage || (uncached && drawnUri !== uri);
  const geometry = asText ? textGeometry : content && imageGeometry(content, stage);
  useReport(page, geometry, lacking);

  const slot = { left: slotLeft(stage, page), width: stage.slotWidth, height: stage.height };
  return (
    <View testID={inView ? `mushaf-page-${page}` : undefined} style={[styles.slot, slot]}>
      {geometry && <Shading page={page} geometry={geometry} inView={inView} />}
      {/* Ink without its geometry could not be veiled, so it waits for it. */}
      <View style={[StyleSheet.absoluteFill, asText || !geometry ? styles.hidden : ink]}>
        {uri && (
          <PageImage
            page={page}
            uri={uri}
            stage={stage}
            sharp={sharp}
            onDrawn={() => setDrawnUri(uri)}
            onError={reject}
          />
        )}
      </View>
      {asText && content && (
        <View testID={inView ? 'text-page' : undefined} style={[StyleSheet.absoluteFill, ink]}>
          <PageText content={content} stage={stage} onGeometry={setTextGeometry} />
        </View>
      )}
      {geometry && <Covers geometry={geometry} inView={inView} />}
      {loaded.status === 'failed' && <Loaded value={loaded} />}
    </View>
  );
}

const styles = StyleSheet.create({
  slot: { position: 'absolute', justifyContent: 'center' },
  hidden: { opacity: 0 },
});
