import { isVeiled, uncover, useRecitation } from '@/features/recitation/state';
import type { Verse } from '@/lib/quran';

import { verseNear } from './geometry';
import type { Reader } from './reader';
import { leafOf, pageAt, slotLeft, type Stage } from './stage';
import type { PageActions } from './use-page-gestures';

/** What touching the page does. */
export function pageActions(reader: Reader, stage: Stage): Omit<PageActions, 'onZoom'> {
  let anchor: Verse | null = null;

  function verseAtPoint(x: number, y: number, reach = Infinity): Verse | null {
    const state = reader.getState();
    const page = pageAt(stage, leafOf(state.page, stage.perLeaf), x);
    const geometry = state.geometry[page];
    if (!geometry?.cells.some(({ top, bottom }) => y > top - reach && y < bottom + reach)) return null;
    return verseNear(geometry, x - slotLeft(stage, page), y);
  }

  return {
    onTurn: (by) => void reader.turn(by),
    onTap(x, y) {
      const verse = verseAtPoint(x, y, 1);
      if (verse && isVeiled(useRecitation.getState(), verse)) uncover(verse);
      else reader.setState(({ bars }) => ({ bars: !bars }));
    },
    onHold(x, y) {
      anchor = verseAtPoint(x, y);
      reader.setState({ marked: anchor && { from: anchor, to: anchor }, holding: true });
    },
    onHoldMove(x, y) {
      const verse = verseAtPoint(x, y);
      if (!anchor || !verse) return;
      const [from, to] = verse.id < anchor.id ? [verse, anchor] : [anchor, verse];
      const { marked } = reader.getState();
      if (marked?.from !== from || marked.to !== to) reader.setState({ marked: { from, to } });
    },
    onHoldEnd: () =>
      reader.setState(({ marked }) => ({ holding: false, sheet: marked && { kind: 'verse' } })),
  };
}
