import { CATEGORY_COLOURS, type Category } from '@waste/core/bins/category';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { BinPicture } from './BinBadge';
import { useTheme } from './theme';

const USUAL: Category[] = ['residual', 'organic', 'paper', 'packaging'];

/** The picture of the welcome screen and of empty lists. */
export function BinsAtTheKerb(): ReactNode {
  const theme = useTheme();
  return (
    <View style={[styles.kerb, { borderColor: theme.line }]}>
      {USUAL.map((category) => (
        <BinPicture key={category} size={82} bin={{ category, colour: CATEGORY_COLOURS[category] }} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  kerb: { flexDirection: 'row', alignSelf: 'center', gap: 8, paddingHorizontal: 12, borderBottomWidth: 4 },
});
