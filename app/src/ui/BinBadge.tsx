import type { Category } from '@waste/core/bins/category';
import { inkOn } from '@waste/core/bins/ink';
import BottleWine from 'lucide-react-native/icons/bottle-wine';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import Leaf from 'lucide-react-native/icons/leaf';
import Newspaper from 'lucide-react-native/icons/newspaper';
import Package from 'lucide-react-native/icons/package';
import Recycle from 'lucide-react-native/icons/recycle';
import Sofa from 'lucide-react-native/icons/sofa';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import type { Glyph } from './Icon';
import { useTheme } from './theme';

const GLYPHS: Record<Category, Glyph> = {
  residual: Trash,
  organic: Leaf,
  paper: Newspaper,
  packaging: Recycle,
  glass: BottleWine,
  bulky: Sofa,
  hazardous: FlaskConical,
  other: Package,
};

interface Props {
  bin: { category: Category; colour: string };
  size?: number;
}

/** A bin's colour dot with its icon. The name always stands beside it. */
export function BinBadge({ bin: { category, colour }, size = 36 }: Props): ReactNode {
  const theme = useTheme();
  const Shape = GLYPHS[category];
  const dot = {
    width: size,
    height: size,
    borderRadius: size / 2,
    backgroundColor: colour,
    borderColor: theme.line,
  };
  return (
    <View aria-hidden testID={`bin-colour-${colour}`} style={[styles.centre, styles.dot, dot]}>
      <Shape color={inkOn(colour)} size={size * 0.55} />
    </View>
  );
}

/** A wheelie bin from the front, `size` high. */
export function BinPicture({ bin: { category, colour }, size = 96 }: Props): ReactNode {
  const theme = useTheme();
  const Shape = GLYPHS[category];
  return (
    <View aria-hidden style={styles.centre}>
      <Svg width={size * 0.72} height={size} viewBox="0 0 72 100">
        <Rect x={6} y={78} width={9} height={22} rx={3.5} fill={theme.muted} />
        <Rect x={57} y={78} width={9} height={22} rx={3.5} fill={theme.muted} />
        <Path d="M7 18h58l-6.5 74a5 5 0 0 1-5 4.5h-35a5 5 0 0 1-5-4.5z" fill={colour} stroke={theme.line} />
        <Path d="M7 18h58l-.6 7H7.6z" fill="#000000" opacity={0.18} />
        <Path d="M2 15c0-4 3-7 7-7h14l2-5h22l2 5h14c4 0 7 3 7 7v3H2z" fill={colour} stroke={theme.line} />
      </Svg>
      <View style={[StyleSheet.absoluteFill, styles.centre, { paddingTop: size * 0.14 }]}>
        <Shape color={inkOn(colour)} size={size * 0.29} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  centre: { alignItems: 'center', justifyContent: 'center' },
  dot: { borderWidth: StyleSheet.hairlineWidth },
});
