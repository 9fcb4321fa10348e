import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTheme, type Colour } from './theme';

/** Import each from `lucide-react-native/icons/NAME`; the package's index would bundle them all. */
export type Glyph = LucideIcon;

export function Icon({
  glyph: Shape,
  colour = 'accent',
  size = 22,
}: {
  glyph: Glyph;
  colour?: Colour;
  size?: number;
}): ReactNode {
  const theme = useTheme();
  return (
    <View aria-hidden>
      <Shape color={theme[colour]} size={size} />
    </View>
  );
}
