import { Circle, G, Path } from 'react-native-svg';

import { colors } from '../../styles/theme';
import { ChartText } from '../common/ChartFrame';
import { LIFE_CHANGE_ICONS } from './lifeChangeIcons';
import { yearBands } from './yearBands';

const ICON_SIZE = 18;

export const axisHeight = (lifeChanges) => (lifeChanges.length ? 46 : 24);

/** The years' numbers, and beneath them an icon for the first life change of each year. */
export function YearAxis({ width, years, lifeChanges, selectedYear }) {
  const x = yearBands(width, years.length);
  return (
    <>
      <ChartText x={x.left - 5} y={16} anchor="end" fontSize={11}>
        Year
      </ChartText>
      <Circle cx={x.middle(selectedYear)} cy={12} r={10} fill={colors.olive} />
      {years.map(({ year }) => {
        const change = lifeChanges.find((candidate) => candidate.year === year);
        return (
          <G key={year}>
            <ChartText
              x={x.middle(year)}
              y={16}
              strong={year === selectedYear}
              color={year === selectedYear ? colors.onOlive : undefined}
            >
              {year}
            </ChartText>
            {change && (
              <Path
                d={LIFE_CHANGE_ICONS[change.kind]}
                fill={colors.info}
                transform={`translate(${x.middle(year) - ICON_SIZE / 2} 26) scale(${ICON_SIZE / 24})`}
              />
            )}
          </G>
        );
      })}
    </>
  );
}
