import type { WidgetView } from '@waste/core/widget/plan';
import {
  registerWidgetTaskHandler,
  requestWidgetUpdate,
  type WidgetInfo,
  type WidgetRepresentation,
} from 'react-native-android-widget';
import { DARK, LIGHT } from '@/ui/theme';
import { AndroidWidget } from './AndroidWidget';

/** Both looks go to the launcher, which follows dark mode by itself. */
const draw = (view: WidgetView, size: WidgetInfo): WidgetRepresentation => ({
  light: <AndroidWidget view={view} size={size} theme={LIGHT} />,
  dark: <AndroidWidget view={view} size={size} theme={DARK} />,
});

export const drawOnRequest = (loadView: () => Promise<WidgetView>): void =>
  registerWidgetTaskHandler(async ({ widgetInfo, renderWidget }) =>
    renderWidget(draw(await loadView(), widgetInfo)),
  );

export const drawAll = (view: WidgetView): Promise<void> =>
  requestWidgetUpdate({ widgetName: 'NextCollection', renderWidget: (size) => draw(view, size) });
