import type { ReactElement } from 'react';
import { StyleSheet, Text as NativeText, type TextProps } from 'react-native';

import type { ColorName } from '@/constants/colors';
import { Script, Type } from '@/constants/tokens';
import { useLocale, type Direction } from '@/locales';

import { useColors, useReadingScale } from '../appearance';
import { directed } from './direction';

interface BaseProps extends TextProps {
  color?: ColorName;
  centered?: boolean;
}

function BaseText({
  color = 'text',
  centered,
  direction,
  style,
  ...rest
}: BaseProps & { direction: Direction }): ReactElement {
  const colors = useColors();
  const { props, style: directionStyle } = directed(direction);
  return (
    <NativeText
      {...props}
      {...rest}
      style={[
        styles[direction],
        centered && styles.centered,
        directionStyle,
        { color: colors[color] },
        style,
      ]}
    />
  );
}

/** Interface text, in the direction of the app's language. */
export function Text({
  variant = 'body',
  style,
  ...rest
}: BaseProps & { variant?: keyof typeof Type }): ReactElement {
  const { direction } = useLocale();
  return <BaseText direction={direction} {...rest} style={[variants[variant], style]} />;
}

interface ArabicProps extends BaseProps {
  script?: keyof typeof Script;
  /** A fixed size, for names and labels. Without it the text follows the user's font size. */
  size?: number;
}

/** Arabic content, right to left in either language. */
export function ArabicText({ script = 'naskh', size, style, ...rest }: ArabicProps): ReactElement {
  const scale = useReadingScale();
  const { fontFamily, size: baseSize, leading } = Script[script];
  const fontSize = size ?? Math.round(baseSize * scale);
  const font = { fontFamily, fontSize, lineHeight: Math.round(fontSize * leading) };
  return <BaseText direction="rtl" accessibilityLanguage="ar" {...rest} style={[font, style]} />;
}

/** English content, left to right in either language. It follows the user's font size, never below 14. */
export function EnglishText({ style, ...rest }: BaseProps): ReactElement {
  const fontSize = Math.max(Type.small.fontSize, Math.round(Type.body.fontSize * useReadingScale()));
  const font = { fontSize, lineHeight: Math.round(fontSize * 1.5) };
  return <BaseText direction="ltr" accessibilityLanguage="en" {...rest} style={[font, style]} />;
}

const variants = StyleSheet.create(Type);

const styles = StyleSheet.create({
  ltr: { textAlign: 'start', writingDirection: 'ltr' },
  rtl: { textAlign: 'start', writingDirection: 'rtl' },
  centered: { textAlign: 'center' },
});
