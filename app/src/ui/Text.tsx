import type { ReactNode } from 'react';
import { Text as PlainText, type TextProps } from 'react-native';
import { FONTS, useTheme, type Colour } from './theme';

interface Props extends TextProps {
  variant?: keyof typeof FONTS;
  colour?: Colour;
  centred?: boolean;
  /** Makes it a heading of this level for screen readers. */
  level?: 1 | 2 | 3;
}

export function Text({
  variant = 'body',
  colour = 'text',
  centred,
  level,
  style,
  ...props
}: Props): ReactNode {
  const theme = useTheme();
  return (
    <PlainText
      android_hyphenationFrequency="normal"
      {...(level && { role: 'heading', 'aria-level': level })}
      {...props}
      style={[
        FONTS[variant],
        { color: theme[colour], flexShrink: 1, maxWidth: '100%' },
        centred && { textAlign: 'center' },
        style,
      ]}
    />
  );
}
