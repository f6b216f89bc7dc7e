import { daysBetween } from '@dog-app/domain/calendar/days';
import { formatNearDay } from '@dog-app/domain/calendar/format';
import { formatFullDay } from '@dog-app/domain/training/describe';
import { groupByDay, sumMinutes } from '@dog-app/domain/training/history';
import { useMemo, useRef } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { colors, radius, space, type } from '../../styles/theme';
import { cardFrame } from '../common/Card';
import { EntryList } from '../common/EntryList';
import { Column, Row } from '../common/Layout';
import { Heading, Text } from '../common/Text';
import { SessionRow } from './SessionRow';

/** A row for each day and each session, with its height and its offset from the first. */
function layOut(sessions, fontScale) {
  const scaled = (lineHeights) => Math.ceil(lineHeights * Math.max(1, fontScale));
  const dayHeight = scaled(type.small.lineHeight) + 20;
  const sessionHeight = scaled(type.body.lineHeight + type.small.lineHeight) + 18;

  const rows = [];
  let offset = 0;
  for (const group of groupByDay(sessions)) {
    rows.push({ id: group.day, group, session: null, length: dayHeight, offset });
    offset += dayHeight;
    for (const session of group.sessions) {
      rows.push({ id: session.id, group, session, length: sessionHeight, offset });
      offset += sessionHeight;
    }
  }
  return rows;
}

function DayHeading({ group: { day, sessions }, today, height }) {
  const isNear = Math.abs(daysBetween(today, day)) <= 1;
  return (
    <Row spread style={[styles.day, { height }]}>
      <Heading
        level={3}
        variant="smallStrong"
        color={colors.oliveDark}
        numberOfLines={1}
        style={styles.dayName}
      >
        {isNear ? formatNearDay(day, today) : formatFullDay(day)}
      </Heading>
      <Text variant="small" muted numberOfLines={1}>
        {sumMinutes(sessions)} min
      </Text>
    </Row>
  );
}

/**
 * A page that ends in `sessions`, grouped by day. Every row's place is known beforehand, so the
 * scroll bar is true and a drag to the end of twelve years draws only the last few rows.
 */
export function SessionList({ sessions, today, header, onEdit, ...props }) {
  const { fontScale } = useWindowDimensions();
  const rows = useMemo(() => layOut(sessions, fontScale), [sessions, fontScale]);
  const firstRowTop = useRef(0);

  function renderRow({ group, session, length }) {
    if (!session) return <DayHeading group={group} today={today} height={length} />;
    return (
      <SessionRow
        session={session}
        onPress={() => onEdit(session)}
        style={[
          styles.session,
          { height: length },
          session === group.sessions[0] ? styles.first : styles.later,
          session === group.sessions[group.sessions.length - 1] && styles.last,
        ]}
      />
    );
  }

  // The list puts a margin above its header and another beneath.
  const measure = ({ nativeEvent: { layout } }) => {
    if (layout.height) firstRowTop.current = layout.height + 2 * space.md;
  };

  return (
    <EntryList
      rows={rows}
      renderRow={renderRow}
      ItemSeparatorComponent={null}
      getItemLayout={(data, index) => ({
        index,
        length: data[index].length,
        offset: firstRowTop.current + data[index].offset,
      })}
      header={
        <Column gap="lg" onLayout={measure}>
          {header}
        </Column>
      }
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  day: { alignItems: 'flex-end', paddingBottom: 6, paddingHorizontal: space.xs },
  dayName: { flexShrink: 1 },
  session: { ...cardFrame, paddingHorizontal: space.md, borderRadius: 0 },
  first: { borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  later: { borderTopWidth: 0 },
  last: { borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card },
});
