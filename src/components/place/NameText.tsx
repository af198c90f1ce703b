import { detectScript, type Script } from '@okolo/map-core/names';
import type { ReactElement } from 'react';
import { StyleSheet, type TextStyle } from 'react-native';
import { typography } from '../../styles';
import { AppText, type AppTextProps } from '../common';

/** Scripts whose marks stack above and below the letters, and are clipped at a Latin line height. */
const TALL_SCRIPTS: Script[] = [
  'Thai',
  'Laoo',
  'Khmr',
  'Mymr',
  'Tibt',
  'Arab',
  'Deva',
  'Beng',
  'Taml',
  'Telu',
  'Knda',
  'Mlym',
  'Sinh',
];
const TALL_LINE_HEIGHT_RATIO = 1.55;

interface NameTextProps extends AppTextProps {
  children: string;
}

function getScriptStyle(text: string, fontSize: number): TextStyle | null {
  // Letter spacing would also break the joins of Arabic.
  return TALL_SCRIPTS.includes(detectScript(text))
    ? {
        lineHeight: Math.round(fontSize * TALL_LINE_HEIGHT_RATIO),
        letterSpacing: 0,
      }
    : null;
}

/** A name in any script. A right-to-left one keeps its reading order, and lines up with the text around it. */
export function NameText({
  children,
  variant = 'body',
  isCentered,
  style,
  ...props
}: NameTextProps): ReactElement {
  const fontSize =
    StyleSheet.flatten(style)?.fontSize ?? typography[variant].fontSize;
  return (
    <AppText
      variant={variant}
      isCentered={isCentered}
      style={[
        !isCentered && styles.aligned,
        style,
        getScriptStyle(children, fontSize),
      ]}
      {...props}
    >
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({ aligned: { textAlign: 'left' } });
