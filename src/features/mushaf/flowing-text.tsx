import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useColors } from '@/components/appearance';
import { EnglishText } from '@/components/ui/text';
import { Size, Space } from '@/constants/tokens';

import type { Geometry, PlacedCell } from './geometry';
import type { PageCell, PageContent } from './page-content';
import { Ink, SurahTitle, Words } from './text-parts';
import { childrenOf, useMeasured, type Laid } from './use-measured';

type Block =
  | { kind: 'title'; surah: number }
  | { kind: 'basmala' }
  | { kind: 'words'; cells: PageCell[] }
  | { kind: 'translation'; text: string };

/** The page's words run on between its titles. With the translation, each verse is a paragraph. */
function blocksOf({ lines, verses }: PageContent, translated: boolean): Block[] {
  const blocks: Block[] = [];
  const all = lines.flatMap((line) => line.cells);
  for (const line of lines) {
    if (line.kind !== 'words') blocks.push(line);
    for (const cell of line.cells) {
      const last = blocks.at(-1);
      if (last?.kind === 'words') last.cells.push(cell);
      else blocks.push({ kind: 'words', cells: [cell] });
      const ended = translated && cell === all.findLast(({ verse }) => verse === cell.verse);
      const translation = ended && verses.find(({ verse }) => verse === cell.verse)?.translation;
      if (translation) blocks.push({ kind: 'translation', text: `${cell.verse.ayah}. ${translation}` });
    }
  }
  return blocks;
}

/** Neighbours on a line meet halfway, as on the printed page. */
function placeWords(cells: PageCell[], paragraph: Laid): PlacedCell[] {
  const boxes = childrenOf(paragraph).map(({ offsetLeft, offsetTop, offsetWidth, offsetHeight }) => {
    const [left, top] = [paragraph.offsetLeft + offsetLeft, paragraph.offsetTop + offsetTop];
    return { left, top, right: left + offsetWidth, bottom: top + offsetHeight };
  });
  return cells.flatMap((cell, index) => {
    const box = boxes[index];
    if (!box) return [];
    const [before, after] = [boxes[index - 1], index + 1 < cells.length ? boxes[index + 1] : undefined];
    const right = before?.top === box.top ? (before.left + box.right) / 2 : box.right;
    const left = after?.top === box.top ? (after.right + box.left) / 2 : box.left;
    return { ...cell, ...box, left, right };
  });
}

interface Props {
  content: PageContent;
  slotWidth: number;
  fontSize: number;
  translated: boolean;
  onGeometry: (geometry: Geometry) => void;
}

/** The page as text that wraps at the user's font size, and scrolls. */
export function FlowingText({ content, slotWidth, fontSize, translated, onGeometry }: Props): ReactElement {
  const colors = useColors();
  const blocks = blocksOf(content, translated);
  const width = Math.min(slotWidth - 2 * Space.md, Size.content);
  const [ref, onLayout] = useMeasured(`${slotWidth} ${fontSize} ${translated}`, (root) => {
    const laid = childrenOf(root);
    const cells = blocks.flatMap((block, index) => {
      const paragraph = laid[index];
      return block.kind === 'words' && paragraph ? placeWords(block.cells, paragraph) : [];
    });
    onGeometry({ cells, height: root.offsetHeight });
  });

  const draw = (block: Block, index: number): ReactElement => {
    switch (block.kind) {
      case 'title': {
        const size = Math.min(fontSize, width / 14);
        return <SurahTitle key={index} surah={block.surah} width={width} height={size * 2.3} size={size} />;
      }
      case 'basmala':
        return (
          <Ink key={index} size={fontSize} style={{ width }}>
            {content.basmala}
          </Ink>
        );
      case 'words':
        return (
          <View key={index} style={[styles.paragraph, { width }]}>
            <Words cells={block.cells} size={fontSize} />
            {/* It fills the last line, which would otherwise be spread like the others. */}
            <View style={styles.filler} />
          </View>
        );
      case 'translation':
        return (
          <EnglishText
            key={index}
            color="muted"
            style={[styles.translation, { width, borderColor: colors.outline }]}
          >
            {block.text}
          </EnglishText>
        );
    }
  };

  return (
    <View ref={ref} onLayout={onLayout} style={[styles.page, { width: slotWidth }]}>
      {blocks.map(draw)}
      <Ink size={fontSize} onLayout={onLayout} style={styles.probe}>
        {content.lines.flatMap((line) => line.cells)[0]?.text}
      </Ink>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { position: 'absolute', alignItems: 'center', paddingTop: Space.sm, paddingBottom: Space.lg },
  paragraph: {
    flexDirection: 'row-reverse',
    flexWrap: 'wrap',
    alignItems: 'flex-start',
    justifyContent: 'space-between',
  },
  filler: { flexGrow: 1 },
  translation: {
    paddingTop: Space.xs,
    paddingBottom: Space.md,
    marginBottom: Space.sm,
    borderBottomWidth: 1,
  },
  probe: { position: 'absolute', opacity: 0 },
});
