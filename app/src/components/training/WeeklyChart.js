import { formatDay, formatDayAndMonth } from '@dog-app/domain/calendar/format';
import { sumMinutes, weeklyMinutes } from '@dog-app/domain/training/history';
import { G, Line, Rect } from 'react-native-svg';

import { colors } from '../../styles/theme';
import { ChartCanvas, ChartFrame, ChartText } from '../common/ChartFrame';
import { Text } from '../common/Text';

const HEIGHT = 156;
const BASE = HEIGHT - 22;
const TALLEST = BASE - 18;
const DIGIT_WIDTH = 7;

function Bars({ weeks, width }) {
  const slot = width / weeks.length;
  const most = Math.max(...weeks.map(({ minutes }) => minutes));
  const last = weeks.length - 1;
  const figureWidth = String(most).length * DIGIT_WIDTH;
  const allFiguresFit = figureWidth < slot;
  const inset = figureWidth / 2;
  const peak = weeks.findIndex(({ minutes }) => minutes === most);

  return (
    <>
      {weeks.map(({ start, minutes }, index) => {
        if (minutes === 0) return null;
        const height = Math.max(3, (minutes / most) * TALLEST);
        const middle = (index + 0.5) * slot;
        return (
          <G key={start}>
            <Rect
              x={middle - slot * 0.33}
              y={BASE - height}
              width={slot * 0.66}
              height={height}
              rx={3}
              fill={index === last ? colors.olive : colors.oliveSoft}
              stroke={colors.olive}
            />
            {(allFiguresFit || index === peak) && (
              <ChartText
                x={Math.min(Math.max(middle, inset), width - inset)}
                y={BASE - height - 5}
                strong={index === last}
              >
                {minutes}
              </ChartText>
            )}
          </G>
        );
      })}
      <Line x1={0} x2={width} y1={BASE} y2={BASE} stroke={colors.outline} />
      {[0, 3, 6].map((index) => (
        <ChartText key={index} x={(index + 0.17) * slot} y={HEIGHT - 4} anchor="start">
          {formatDayAndMonth(weeks[index].start)}
        </ChartText>
      ))}
      <ChartText strong x={width} y={HEIGHT - 4} anchor="end">
        This week
      </ChartText>
    </>
  );
}

export function WeeklyChart({ training: { sessions, today } }) {
  const weeks = weeklyMinutes(sessions, today);
  const total = sumMinutes(weeks);
  const summary = `${weeks[weeks.length - 1].minutes} min this week, and ${total} in the last twelve.`;
  const table = () => ({
    head: ['Week from', 'Sessions', 'Minutes'],
    rows: weeks.map((week) => [formatDay(week.start), week.sessionCount, week.minutes]).reverse(),
  });

  return (
    <ChartFrame title="Minutes a week" table={table}>
      {total > 0 && (
        <ChartCanvas label={`Bar chart. ${summary}`} height={HEIGHT}>
          {(width) => <Bars weeks={weeks} width={width} />}
        </ChartCanvas>
      )}
      <Text variant="small" muted>
        {total > 0
          ? `${summary} A few short, happy sessions are all that a week needs.`
          : 'Log a session, and the last twelve weeks will be drawn here.'}
      </Text>
    </ChartFrame>
  );
}
