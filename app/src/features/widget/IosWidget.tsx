import { Circle, HStack, Spacer, Text, VStack } from '@expo/ui/swift-ui';
import {
  containerBackground,
  font,
  foregroundStyle,
  frame,
  lineLimit,
  minimumScaleFactor,
  strokeBorder,
  widgetURL,
} from '@expo/ui/swift-ui/modifiers';
import type { WidgetDay, WidgetView } from '@waste/core/widget/plan';
import { createWidget, type WidgetEnvironment } from 'expo-widgets';
import type { ReactElement } from 'react';

// The 'widget' directive turns this function into text that the widget extension runs by itself. It can use
// nothing from outside but the names imported from @expo/ui, so its parts and colours are inside it.
function NextCollection(view: WidgetView, environment: WidgetEnvironment): ReactElement {
  'widget';
  const family = environment.widgetFamily;
  const dark = environment.colorScheme === 'dark';
  const next = view.days[0];
  const link = widgetURL('wastecalendar://' + view.path);
  const ground = containerBackground(dark ? '#1c1c1e' : '#ffffff', 'widget');
  const filling = frame({ maxWidth: 1000, maxHeight: 1000, alignment: 'topLeading' });
  const ink = foregroundStyle({ type: 'hierarchical', style: 'primary' });
  const muted = foregroundStyle({ type: 'hierarchical', style: 'secondary' });
  const accent = foregroundStyle(dark ? '#6cb0ff' : '#0a5fd0');
  const warning = foregroundStyle(dark ? '#ffc45c' : '#7d4a00');
  const joined = (parts: string[]): string => parts.filter(Boolean).join(' · ');

  const line = (
    text: string,
    size: number,
    colour: typeof ink,
    weight: 'regular' | 'bold',
    lines: number,
  ): ReactElement => (
    <Text modifiers={[font({ size, weight }), colour, lineLimit(lines), minimumScaleFactor(0.7)]}>
      {text}
    </Text>
  );
  const dotted = (bins: WidgetDay['bins'], text: string, lines: number): ReactElement => (
    <HStack key={text} spacing={4}>
      {bins.map((bin, index) => (
        <Circle
          key={index}
          modifiers={[
            foregroundStyle(bin.colour),
            frame({ width: 11, height: 11 }),
            strokeBorder({ color: '#85858c', style: { lineWidth: 0.5 }, shape: 'circle' }),
          ]}
        />
      ))}
      {line(text, 14, ink, 'regular', lines)}
    </HStack>
  );

  if (family === 'accessoryInline') {
    return (
      <Text modifiers={[link]}>
        {next ? joined([next.relative + ': ' + next.summary, next.remark]) : view.message}
      </Text>
    );
  }
  if (family === 'accessoryRectangular') {
    return (
      <VStack
        alignment="leading"
        spacing={0}
        modifiers={[filling, containerBackground('#00000000', 'widget'), link]}
      >
        {line(next ? joined([next.relative, next.date]) : view.message, 15, ink, 'bold', 1)}
        {line(next ? joined([next.summary, next.remark]) : view.hint, 14, ink, 'regular', 2)}
      </VStack>
    );
  }

  const nextDay = (day: WidgetDay): ReactElement => (
    <VStack alignment="leading" spacing={1}>
      {line(day.relative, 24, ink, 'bold', 1)}
      {line(day.date, 13, muted, 'regular', 1)}
      {day.remark ? [line(day.remark, 12, warning, 'regular', 1)] : []}
      <Spacer minLength={2} />
      {day.bins.length > (day.remark ? 2 : 3)
        ? dotted(day.bins, day.summary, 3)
        : day.bins.map((bin) => dotted([bin], bin.name, 1))}
    </VStack>
  );
  const following = family === 'systemMedium' ? view.days.slice(1) : [];
  const column = (
    <VStack alignment="leading" spacing={6} modifiers={[filling]}>
      {following.map((day) => (
        <VStack key={day.date} alignment="leading" spacing={1}>
          {line(joined([day.date, day.remark]), 12, muted, 'regular', 1)}
          {dotted(day.bins, day.summary, 1)}
        </VStack>
      ))}
    </VStack>
  );
  return (
    <HStack alignment="top" spacing={12} modifiers={[ground, link]}>
      <VStack alignment="leading" spacing={1} modifiers={[filling]}>
        {line(view.heading, 12, accent, 'bold', 1)}
        {next
          ? nextDay(next)
          : [line(view.message, 17, ink, 'bold', 2), line(view.hint, 13, muted, 'regular', 3)]}
      </VStack>
      {following.length > 0 ? [column] : []}
    </HStack>
  );
}

/** Shown until the app has first run. The Xcode build reads it with every package stubbed, so it cannot use the texts. */
const BEFORE_FIRST_START: WidgetView = {
  heading: 'Abfallkalender',
  days: [],
  message: 'Adresse hinzufügen',
  hint: '',
  path: '/',
};

export const iosWidget = createWidget('NextCollection', NextCollection, BEFORE_FIRST_START);
