import { useQuery } from '@tanstack/react-query';
import type { ImportJob } from '@waste/core/api/imports';
import type { PageArea } from '@waste/core/import/reading';
import type { ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { serverUrl } from '@/api/client';
import { queries } from '@/api/queries';
import { useT } from '@/store/language';
import { LIGHT, useTheme } from '@/ui/theme';
import { deviceHeaders } from './api';
import { loadPage } from './page-source';

/** What is left for the picture in a row of a 320-point screen. */
const NARROWEST = 170;
const GAP = 3;

interface Props {
  job: ImportJob;
  area: PageArea;
  height: number;
}

/** The part of a page around `area`, which is framed. All pieces of a page share one picture. */
export function PagePiece({ job, area, height }: Props): ReactNode {
  const t = useT();
  const theme = useTheme();
  // The count of readings keeps a retaken photo apart from the earlier one in every cache.
  const url = `${serverUrl()}/api/imports/${job.id}/pages/${area.page}?reading=${job.readings}`;
  const { data: page, isError } = useQuery(
    { queryKey: [url], queryFn: async () => loadPage(url, await deviceHeaders()) },
    queries,
  );
  if (isError) return null;
  const window = [styles.window, { height, borderColor: theme.line, backgroundColor: theme.fill }];
  if (!page) return <View style={window} />;

  const scale = Math.min((0.5 * height) / (area.height * page.height), NARROWEST / (area.width * page.width));
  const whole = { width: page.width * scale, height: page.height * scale };
  const framed = { width: area.width * whole.width, height: area.height * whole.height };
  return (
    <View role="img" aria-label={t('scan.piece')} style={window}>
      <View style={framed}>
        <Image
          aria-hidden
          source={page}
          style={[styles.page, whole, { left: -area.left * whole.width, top: -area.top * whole.height }]}
        />
        <View style={styles.frame} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  window: {
    marginTop: 4,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: 8,
    borderWidth: StyleSheet.hairlineWidth,
  },
  page: { position: 'absolute' },
  // Paper is light in the dark theme too.
  frame: {
    position: 'absolute',
    top: -GAP,
    right: -GAP,
    bottom: -GAP,
    left: -GAP,
    borderWidth: 2,
    borderRadius: 4,
    borderColor: LIGHT.accent,
  },
});
