import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import { useColors } from '@/components/appearance';
import { BookmarkMark } from '@/features/bookmarks/bookmark-mark';
import { useBookmarks } from '@/features/bookmarks/store';
import { isVeiled, useRecitation, type WordSpan } from '@/features/recitation/state';
import { rangeHas, type Verse } from '@/lib/quran';

import { bandsOf, boundsOf, type Box, type Geometry, type PlacedCell } from './geometry';
import { useReaderState } from './reader';

/** Of a line's height. */
const Band = { inset: 0.03, radius: 0.18, underline: 0.05, ribbon: 0.36 } as const;

interface BandsProps {
  bands: Box[];
  fill: string;
  underline?: string;
  /** Covers the line's whole height, so that no ink shows between two bands. */
  flush?: boolean;
  testID?: string;
}

/** Each band is a drawing of its own, because Android gives every drawing a bitmap of its full size. */
function Bands({ bands, fill, underline, flush, testID }: BandsProps): ReactNode {
  if (bands.length === 0) return null;
  const { left, right, top, bottom } = boundsOf(bands);
  return (
    <View testID={testID} style={[styles.placed, { left, top, width: right - left, height: bottom - top }]}>
      {bands.map((band, index) => {
        const [width, height] = [band.right - band.left, band.bottom - band.top];
        const inset = flush ? 0 : height * Band.inset;
        const radius = height * Band.radius;
        const rule = height * Band.underline;
        const place = { left: band.left - left, top: band.top - top };
        return (
          <Svg key={index} width={width} height={height} style={[styles.placed, place]}>
            <Rect y={inset} width={width} height={height - 2 * inset} rx={radius} fill={fill} />
            {underline && (
              <Rect
                x={radius / 2}
                y={height - inset - rule}
                width={Math.max(0, width - radius)}
                height={rule}
                rx={rule / 2}
                fill={underline}
              />
            )}
          </Svg>
        );
      })}
    </View>
  );
}

export function isRecitedWord({ verse, word }: PlacedCell, shaded: Verse, words: WordSpan): boolean {
  return verse === shaded && word !== null && word >= words.first && word < words.end;
}

interface Props {
  page: number;
  geometry: Geometry;
  /** Only a page in view names its marks. */
  inView: boolean;
}

function WordMarker({ geometry, inView, shaded }: Omit<Props, 'page'> & { shaded: Verse }): ReactNode {
  const colors = useColors();
  const words = useRecitation((state) => (state.shaded === shaded ? state.words : null));
  if (!words) return null;
  return (
    <Bands
      testID={inView ? `word-marker-${shaded.key}:${words.first}` : undefined}
      bands={bandsOf(geometry, (cell) => isRecitedWord(cell, shaded, words))}
      fill={colors.recited}
      underline={colors.accent}
    />
  );
}

/** What lies under the ink: the marked verses, the recited verse and the recited word. */
export function Shading({ page, geometry, inView }: Props): ReactElement {
  const colors = useColors();
  const marked = useReaderState((state) => state.marked);
  const shaded = useRecitation((state) => (state.shaded?.page === page ? state.shaded : null));
  return (
    <>
      {marked && (
        <Bands
          testID={inView ? `verse-mark-${marked.from.key}` : undefined}
          bands={bandsOf(geometry, ({ verse }) => rangeHas(marked, verse))}
          fill={colors.outline}
        />
      )}
      {shaded && (
        <>
          <Bands
            testID={inView ? `verse-shade-${shaded.key}` : undefined}
            bands={bandsOf(geometry, ({ verse }) => verse === shaded)}
            fill={colors.recited}
          />
          <WordMarker geometry={geometry} inView={inView} shaded={shaded} />
        </>
      )}
    </>
  );
}

function VerseCover({ verse, geometry, inView }: Omit<Props, 'page'> & { verse: Verse }): ReactElement {
  const colors = useColors();
  const veiled = useRecitation((state) => isVeiled(state, verse));
  const color = useBookmarks((all) => all[verse.key]?.color);
  const number = color && geometry.cells.findLast((cell) => cell.verse === verse);
  const size = number ? (number.bottom - number.top) * Band.ribbon : 0;
  return (
    <>
      {veiled && (
        <Bands
          flush
          testID={inView ? `verse-veil-${verse.key}` : undefined}
          bands={bandsOf(geometry, (cell) => cell.verse === verse && cell.word !== null)}
          fill={colors.card}
          underline={colors.divider}
        />
      )}
      {number && (
        <View
          testID={inView ? `verse-bookmark-${verse.key}` : undefined}
          style={[styles.placed, { left: Math.max(0, number.left - size / 4), top: number.top }]}
        >
          <BookmarkMark color={color} size={size} />
        </View>
      )}
    </>
  );
}

/** What lies over the ink: the veil of recall mode, which leaves the verse numbers, and bookmark ribbons. */
export function Covers({ geometry, inView }: Omit<Props, 'page'>): ReactNode {
  return [...new Set(geometry.cells.map(({ verse }) => verse))].map((verse) => (
    <VerseCover key={verse.id} verse={verse} geometry={geometry} inView={inView} />
  ));
}

const styles = StyleSheet.create({ placed: { position: 'absolute' } });
