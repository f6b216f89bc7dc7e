import { formatDay } from '@dog-app/domain/calendar/format';
import { weightAxis } from '@dog-app/domain/health/trend';
import { describeWeightChange, formatWeight, fromKilograms } from '@dog-app/domain/health/weight';
import { Circle, G, Line, Polyline } from 'react-native-svg';

import { colors } from '../../styles/theme';
import { ChartCanvas, ChartFrame, ChartText } from '../common/ChartFrame';
import { Column } from '../common/Layout';
import { Text } from '../common/Text';

const HEIGHT = 160;
const INSET = { top: 10, right: 8, bottom: 26, left: 52 };
// More dots than this would merge, so only the latest is marked.
const MOST_DOTS = 24;

function Plot({ points, unit, width }) {
  const weights = points.map(({ weightKg }) => fromKilograms(weightKg, unit));
  const axis = weightAxis(weights);
  const [right, bottom] = [width - INSET.right, HEIGHT - INSET.bottom];
  const xOf = (share) => INSET.left + share * (right - INSET.left);
  const yOf = (weight) =>
    bottom - ((weight - axis[0]) / (axis.at(-1) - axis[0])) * (bottom - INSET.top);
  const spots = points.map(({ id, x }, index) => ({ id, cx: xOf(x), cy: yOf(weights[index]) }));
  const [first, last] = [points[0], points.at(-1)];
  const dates = first.date === last.date ? { middle: first } : { start: first, end: last };

  return (
    <>
      {axis.map((weight) => (
        <G key={weight} transform={`translate(0 ${yOf(weight)})`}>
          <Line x1={INSET.left} x2={right} y1={0} y2={0} stroke={colors.divider} />
          <ChartText x={INSET.left - 8} y={4} anchor="end">{`${weight} ${unit}`}</ChartText>
        </G>
      ))}
      {Object.entries(dates).map(([anchor, { x, date }]) => (
        <ChartText key={anchor} x={xOf(x)} y={HEIGHT - 4} anchor={anchor}>
          {formatDay(date)}
        </ChartText>
      ))}
      <Polyline
        points={spots.map(({ cx, cy }) => `${cx},${cy}`).join(' ')}
        fill="none"
        stroke={colors.olive}
        strokeWidth={2}
        strokeLinejoin="round"
      />
      {spots.slice(spots.length > MOST_DOTS ? -1 : 0).map(({ id, cx, cy }) => (
        <Circle key={id} cx={cx} cy={cy} r={4.5} fill={colors.olive} stroke={colors.card} />
      ))}
    </>
  );
}

/** `trend` is a `weightTrend` of two weighings or more. */
export function WeightChart({ trend: { count, points, previous, latest }, unit }) {
  const describe = ({ weightKg, date }) => `${formatWeight(weightKg, unit)} on ${formatDay(date)}`;
  const table = () => ({
    head: [points.length < count ? `Date (${points.length} of ${count})` : 'Date', 'Weight'],
    rows: points
      .map(({ date, weightKg }) => [formatDay(date), formatWeight(weightKg, unit)])
      .reverse(),
  });

  return (
    <ChartFrame title="Weight" table={table}>
      <Column gap="none">
        <Text variant="headline">{formatWeight(latest.weightKg, unit)}</Text>
        <Text variant="small" muted>
          {describeWeightChange(previous.weightKg, latest.weightKg, unit)} since{' '}
          {formatDay(previous.date)}
        </Text>
      </Column>
      <ChartCanvas
        label={`Weight trend of ${count} weighings, from ${describe(points[0])} to ${describe(latest)}`}
        height={HEIGHT}
      >
        {(width) => <Plot points={points} unit={unit} width={width} />}
      </ChartCanvas>
    </ChartFrame>
  );
}
