import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { placeLine, type Geometry } from './geometry';
import type { PageContent, PageLine } from './page-content';
import { Ink, SurahTitle, Words } from './text-parts';
import { setLine, type SetLine, type TextFrame } from './typeset';
import { childrenOf, useMeasured } from './use-measured';

interface Props {
  content: PageContent;
  frame: TextFrame;
  onGeometry: (geometry: Geometry) => void;
}

function LineContent({ line, content, frame }: Omit<Props, 'onGeometry'> & { line: PageLine }): ReactElement {
  const { width, lineHeight, fontSize } = frame;
  if (line.kind === 'words') return <Words cells={line.cells} size={fontSize} />;
  if (line.kind === 'basmala') return <Ink size={fontSize}>{content.basmala}</Ink>;
  return <SurahTitle surah={line.surah} width={width} height={lineHeight} size={fontSize} />;
}

/** The page as text, on the lines of the print. Its words are measured once, and each line is then fitted. */
export function PrintedText({ content, frame, onGeometry }: Props): ReactElement {
  const { left, top, width, lineHeight, fontSize } = frame;
  const [fitted, setFitted] = useState<SetLine[]>([]);
  const [ref, onFontLayout] = useMeasured(JSON.stringify(frame), (root) => {
    const rows = childrenOf(root);
    const lines = content.lines.map((line, index) => {
      const widths = childrenOf(rows[index]).map(({ offsetWidth }) => offsetWidth);
      return setLine(widths, width, line.kind !== 'words' || line.centered);
    });
    const cells = content.lines.flatMap((line, index) => {
      const edges = lines[index]?.edges.map((x) => left + x) ?? [];
      return placeLine(line.cells, edges, top + index * lineHeight, top + (index + 1) * lineHeight);
    });
    setFitted(lines);
    onGeometry({ cells, height: top + lines.length * lineHeight });
  });

  return (
    <View ref={ref} style={[styles.page, { left, top, width }]}>
      {content.lines.map((line, index) => {
        const fit = fitted[index] ?? { width, stretch: 1 };
        const size = { width: fit.width, height: lineHeight, transform: [{ scaleX: fit.stretch }] };
        return (
          <View key={index} style={[styles.line, size]}>
            <LineContent line={line} content={content} frame={frame} />
          </View>
        );
      })}
      <Ink size={fontSize} onLayout={onFontLayout} style={styles.probe}>
        {content.basmala}
      </Ink>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { position: 'absolute', alignItems: 'center' },
  line: { flexDirection: 'row-reverse', alignItems: 'center', justifyContent: 'space-between' },
  probe: { position: 'absolute', opacity: 0 },
});
