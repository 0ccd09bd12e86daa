// The library calls components as plain functions, where the React Compiler's hook would throw.
'use no memo';

import type { Glance, GlanceRow } from '@tjt/core/glance/glance';
import type { WidgetContent } from '@tjt/core/glance/widget-timeline';
import type { ReactElement } from 'react';
import { FlexWidget, TextWidget, type FlexWidgetStyle, type HexColor } from 'react-native-android-widget';
import { fontSize, radius, space } from '../../constants/theme';
import { palette } from '../palette';
import { tripLink } from '../trip-link';

const card: FlexWidgetStyle = {
  width: 'match_parent',
  height: 'match_parent',
  padding: space.md,
  borderRadius: radius.lg,
  backgroundColor: palette.ground,
};
const row: FlexWidgetStyle = { flexDirection: 'row', alignItems: 'center', flexGap: space.sm };

export function widgetLayout(content: WidgetContent): ReactElement {
  if ('glance' in content) return <TripCard glance={content.glance} />;
  return (
    <FlexWidget
      style={{ ...card, justifyContent: 'center', alignItems: 'center' }}
      clickAction="OPEN_APP"
      accessibilityLabel={`${content.title}. ${content.hint}`}
    >
      <Line text={content.title} size={fontSize.body} isBold />
      <Line text={content.hint} color={palette.secondary} />
    </FlexWidget>
  );
}

function TripCard({ glance }: { glance: Glance }): ReactElement {
  return (
    <FlexWidget
      style={{ ...card, justifyContent: 'space-between' }}
      clickAction="OPEN_URI"
      clickActionData={{ uri: tripLink(glance.tripId) }}
      accessibilityLabel={spoken(glance)}
    >
      <FlexWidget>
        <FlexWidget style={row}>
          <Line text={glance.train} size={fontSize.small} isBold />
          <Line text={glance.date} color={palette.secondary} />
        </FlexWidget>
        <Line text={glance.leg} size={fontSize.small} />
        {glance.warning !== '' && <Line text={glance.warning} color={palette.delay[glance.warningLevel]} isBold />}
      </FlexWidget>
      <FlexWidget style={{ flexDirection: 'row', width: 'match_parent' }}>
        {glance.calls.map(call => (
          <CallColumn key={call.verb} call={call} />
        ))}
      </FlexWidget>
      <Line text={glance.source} color={palette.secondary} />
    </FlexWidget>
  );
}

function CallColumn({ call }: { call: GlanceRow }): ReactElement {
  return (
    <FlexWidget style={{ flex: 1 }}>
      <FlexWidget style={row}>
        <Line text={call.time} size={fontSize.section} isBold />
        <Line text={call.delay} color={palette.delay[call.level]} isBold />
      </FlexWidget>
      <Line text={`${call.verb} · ${call.platform}`} maxLines={2} />
    </FlexWidget>
  );
}

interface LineProps {
  text: string;
  size?: number;
  color?: string;
  isBold?: boolean;
  maxLines?: number;
}

function Line({ text, size = fontSize.caption, color = palette.text, isBold, maxLines = 1 }: LineProps): ReactElement {
  const style = { fontSize: size, color: color as HexColor, fontWeight: isBold ? 'bold' : 'normal' } as const;
  return <TextWidget text={text} maxLines={maxLines} truncate="END" style={style} />;
}

/** The widget is a picture, so a screen reader needs its words. */
function spoken({ train, date, leg, warning, calls, source }: Glance): string {
  const times = calls.map(({ verb, time, delay, platform }) => `${verb} ${time}, ${delay}, ${platform}`);
  return [train, date, leg, warning, ...times, source].filter(Boolean).join('. ');
}
