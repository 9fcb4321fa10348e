// These components are called as plain functions and drawn into a picture: no hooks, fragments or null.
import type { WidgetDay, WidgetView } from '@waste/core/widget/plan';
import type { ReactElement } from 'react';
import { FlexWidget, TextWidget, type HexColor } from 'react-native-android-widget';
import type { Colour, Theme } from '@/ui/theme';

const WIDE_FROM = 250;
/** The padding, address, day and date, in dp. */
const ABOVE_BINS = 88;
const LINE = 20;

interface LineProps {
  text: string;
  theme: Theme;
  size?: number;
  colour?: Colour;
  bold?: boolean;
  lines?: number;
}

const Line = ({ text, theme, size = 14, colour = 'text', bold, lines = 1 }: LineProps): ReactElement => (
  <TextWidget
    text={text}
    maxLines={lines}
    truncate="END"
    // The launcher sets the size, so larger letters would push bins out of the picture.
    allowFontScaling={false}
    style={{ fontSize: size, color: theme[colour] as HexColor, fontWeight: bold ? '700' : '400' }}
  />
);

/** A dot for each bin, then the words. */
const Dotted = ({ bins, ...line }: LineProps & Pick<WidgetDay, 'bins'>): ReactElement => (
  <FlexWidget style={{ flexDirection: 'row', alignItems: 'center' }}>
    {bins.map(({ colour }, index) => (
      <FlexWidget
        key={index}
        style={{
          width: 11,
          height: 11,
          marginRight: 4,
          borderRadius: 6,
          borderWidth: 1,
          borderColor: line.theme.outline as HexColor,
          backgroundColor: colour as HexColor,
        }}
      />
    ))}
    <Line {...line} />
  </FlexWidget>
);

function NextDay({ day, height, theme }: { day: WidgetDay; height: number; theme: Theme }): ReactElement {
  const room = Math.max(1, Math.floor((height - ABOVE_BINS) / LINE) - (day.remark ? 1 : 0));
  return (
    <FlexWidget>
      <Line text={day.relative} size={22} bold theme={theme} />
      <Line text={day.date} size={13} colour="muted" theme={theme} />
      {!!day.remark && <Line text={day.remark} size={12} colour="warning" theme={theme} />}
      {day.bins.length <= room ? (
        day.bins.map((bin, index) => <Dotted key={index} bins={[bin]} text={bin.name} theme={theme} />)
      ) : (
        <Dotted bins={day.bins} text={day.summary} size={12} lines={room + 1} theme={theme} />
      )}
    </FlexWidget>
  );
}

interface Props {
  view: WidgetView;
  size: { width: number; height: number };
  theme: Theme;
}

export function AndroidWidget({ view, size: { width, height }, theme }: Props): ReactElement {
  const [next, ...later] = view.days;
  const following = width >= WIDE_FROM ? later.slice(0, Math.floor((height - 24) / (2 * LINE))) : [];
  const spoken = next ? [next.relative, next.date, next.summary, next.remark] : [view.message, view.hint];
  return (
    <FlexWidget
      clickAction="OPEN_URI"
      clickActionData={{ uri: `wastecalendar://${view.path}` }}
      accessibilityLabel={[view.heading, ...spoken].filter(Boolean).join(', ')}
      style={{
        width: 'match_parent',
        height: 'match_parent',
        flexDirection: 'row',
        padding: 12,
        borderRadius: 20,
        backgroundColor: theme.surface as HexColor,
      }}
    >
      <FlexWidget style={{ flex: 1, width: 0 }}>
        <Line text={view.heading} size={12} colour="accent" bold theme={theme} />
        {next ? (
          <NextDay day={next} height={height} theme={theme} />
        ) : (
          <Line text={view.message} size={17} bold lines={2} theme={theme} />
        )}
        {!next && <Line text={view.hint} size={13} colour="muted" lines={3} theme={theme} />}
      </FlexWidget>
      {following.length > 0 && (
        <FlexWidget style={{ flex: 1, width: 0, marginLeft: 12, flexGap: 4 }}>
          {following.map((day) => (
            <FlexWidget key={day.date}>
              <Line
                text={[day.date, day.remark].filter(Boolean).join(' · ')}
                size={12}
                colour="muted"
                theme={theme}
              />
              <Dotted bins={day.bins} text={day.summary} theme={theme} />
            </FlexWidget>
          ))}
        </FlexWidget>
      )}
    </FlexWidget>
  );
}
