import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { useColors, useScheme } from '@/components/appearance';
import { PAGE_IMAGE } from '@/lib/printed-line';

import { imageFrame } from './geometry';
import type { Stage } from './stage';

/** Inverting keeps the grey edges of the ink, which a tint turns solid and so bolder. iOS has only the tint. */
const CAN_INVERT = Platform.OS !== 'ios';

interface Props {
  page: number;
  uri: string;
  stage: Stage;
  /** Decoded at full size, for zooming. Otherwise a phone keeps only the pixels that it shows. */
  sharp: boolean;
  onDrawn: () => void;
  onError: () => void;
}

export function PageImage({ page, uri, stage, sharp, onDrawn, onError }: Props): ReactElement {
  const night = useScheme() === 'dark';
  const colors = useColors();
  const { left, top, scale } = imageFrame(page, stage);
  const frame = { left, top, width: PAGE_IMAGE.width * scale, height: PAGE_IMAGE.height * scale };
  return (
    <View style={[styles.frame, frame, night && CAN_INVERT && styles.inverted]}>
      <Image
        source={{ uri }}
        accessibilityLabel=""
        contentFit="fill"
        cachePolicy="none"
        loading="eager"
        draggable={false}
        allowDownscaling={!sharp}
        tintColor={night && !CAN_INVERT ? colors.text : null}
        onLoad={onDrawn}
        onError={onError}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { position: 'absolute' },
  inverted: { filter: 'invert(1)' },
});
