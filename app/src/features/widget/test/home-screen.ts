// The system's side of the widgets. Both libraries' real components are drawn; only the last step is missing.
import { AppRegistry, Platform } from 'react-native';

export const ios = { layout: '', timeline: [] as { date: Date; props: object }[] };
export const android = {
  size: { width: 160, height: 160 },
  drawn: null as null | { light: object; dark: object },
};

export function createWidget(_name: string, layout: string) {
  ios.layout = layout;
  return { updateTimeline: (timeline) => void (ios.timeline = timeline) };
}

export const androidWidgetModule = {
  getWidgetInfo: async (widgetName: string) => [{ widgetName, widgetId: 1, ...android.size }],
  drawWidgetById: (drawn) => void (android.drawn = drawn),
};

const headlessTasks = jest.spyOn(AppRegistry, 'registerHeadlessTask');

/** Android's half-hourly request for a picture. iOS asks the app for nothing. */
export async function letSystemRedraw() {
  const widget = { widgetName: 'NextCollection', widgetId: 1, ...android.size };
  for (const [, provideTask] of headlessTasks.mock.calls)
    await provideTask()({ widgetAction: 'WIDGET_UPDATE', ...widget });
}

/** Runs the layout as the extension does: from its text, with nothing in scope but @expo/ui and JSX. */
export function drawIosWidget(props: object, widgetFamily = 'systemSmall', colorScheme = 'light') {
  const { jsx } = require('react/jsx-runtime');
  const scope = {
    ...require('@expo/ui/swift-ui'),
    ...require('@expo/ui/swift-ui/modifiers'),
    ...{
      _jsx: jsx,
      _jsxs: jsx,
      _jsxDEV: (type, props, key) => jsx(type, props, key),
      _jsxFileName: 'widget',
    },
  };
  return new Function(...Object.keys(scope), `return (${ios.layout})`)(...Object.values(scope))(props, {
    widgetFamily,
    colorScheme,
  });
}

/** The words in an element tree of iOS or a widget tree of Android. */
export function textsIn(node): string[] {
  if (typeof node === 'string') return [node];
  if (Array.isArray(node)) return node.flatMap(textsIn);
  return node ? textsIn(node.props.text ?? node.children ?? node.props.children) : [];
}

/** What the small widget shows at the clock's present time. */
export function widgetTexts() {
  if (Platform.OS === 'android') return textsIn(android.drawn?.light);
  const entry = ios.timeline.filter(({ date }) => date.getTime() <= Date.now()).at(-1);
  return entry ? textsIn(drawIosWidget(entry.props)) : [];
}
