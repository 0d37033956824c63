import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { useColors } from '@/components/appearance';
import { IconButton } from '@/components/ui/button';
import { ArabicText, Text } from '@/components/ui/text';
import { Space } from '@/constants/tokens';
import { VerseOpening } from '@/features/bookmarks/verse-opening';
import { partOf, partRange, surahByNumber, type Division } from '@/lib/quran';
import { useLocale } from '@/locales';

import { describePart } from './describe';
import { Badge, IndexRow } from './index-row';
import { openPart } from './open';
import { useAtPosition } from './use-at-position';

interface Props {
  number: number;
}

type Shared = Pick<Parameters<typeof IndexRow>[0], 'title' | 'detail' | 'current' | 'onPress' | 'testID'>;

function usePart(division: Division, number: number): Shared {
  return {
    ...describePart(useLocale(), division, number),
    current: useAtPosition((position) => partOf(division, position) === number),
    onPress: () => openPart(division, number),
    testID: `index-${division}-${number}`,
  };
}

/** A surah's name in the language that the interface is not in. */
export function OtherName({ number }: Props): ReactElement {
  const { name } = surahByNumber(number);
  return useLocale().language === 'en' ? (
    <ArabicText size={19}>{name.ar}</ArabicText>
  ) : (
    <Text variant="small" color="muted">
      {/* The mark keeps a leading apostrophe on the left. */}
      {`\u200E${name.en}`}
    </Text>
  );
}

export function SurahRow({ number }: Props): ReactElement {
  const t = useLocale();
  return (
    <IndexRow
      {...usePart('surah', number)}
      badge={<Badge>{t.n(number)}</Badge>}
      aside={<OtherName number={number} />}
    />
  );
}

export function JuzRow({
  number,
  open,
  onToggle,
}: Props & { open: boolean; onToggle: (juz: number) => void }): ReactElement {
  const t = useLocale();
  return (
    <IndexRow
      {...usePart('juz', number)}
      badge={<Badge>{t.n(number)}</Badge>}
      below={<VerseOpening verse={partRange('juz', number).from} />}
      action={
        <IconButton
          kind="plain"
          icon={open ? 'chevron-up' : 'chevron-down'}
          label={t.quranIndex.quartersOf(number)}
          aria-expanded={open}
          onPress={() => onToggle(number)}
          style={styles.toggle}
        />
      }
    />
  );
}

const RING = { size: 32, center: 16, radius: 14, stroke: 3 };

/** The hizb's number, in a ring that shows how much of the hizb has passed. */
function QuarterBadge({ number }: Props): ReactElement {
  const colors = useColors();
  const t = useLocale();
  const { size, center, radius, stroke } = RING;
  const circle = { cx: center, cy: center, r: radius, strokeWidth: stroke, fill: 'none' };
  const around = 2 * Math.PI * radius;
  return (
    <Badge>
      <Svg width={size} height={size} style={styles.ring}>
        <Circle {...circle} stroke={colors.ringTrack} />
        <Circle
          {...circle}
          stroke={colors.accent}
          strokeDasharray={[(around * ((number - 1) % 4)) / 4, around]}
        />
      </Svg>
      <Text variant="caption" color="accent">
        {t.n(Math.ceil(number / 4))}
      </Text>
    </Badge>
  );
}

export function QuarterRow({ number }: Props): ReactElement {
  const startsHizb = number % 4 === 1;
  return (
    <View style={startsHizb ? styles.hizb : styles.quarter}>
      <IndexRow
        {...usePart('quarter', number)}
        badge={<QuarterBadge number={number} />}
        below={<VerseOpening verse={partRange('quarter', number).from} />}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  toggle: { alignSelf: 'stretch', height: 'auto' },
  ring: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
  hizb: { paddingStart: Space.md },
  quarter: { paddingStart: Space.xl },
});
