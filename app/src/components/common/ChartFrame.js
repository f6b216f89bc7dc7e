import { useState } from 'react';
import { View } from 'react-native';
import Svg, { Text as SvgText } from 'react-native-svg';

import { useMeasuredWidth } from '../../hooks/useMeasuredWidth';
import { fonts } from '../../styles/fonts';
import { colors } from '../../styles/theme';
import { Button } from './Button';
import { Card } from './Card';
import { Table } from './Table';

/** A drawing as wide as its parent. `children(width)` gives its SVG; `label` says what it shows. */
export function ChartCanvas({ label, height, children }) {
  const [width, measure] = useMeasuredWidth();
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      onLayout={measure}
      style={{ height, overflow: 'hidden' }}
    >
      <Svg width={width} height={height}>
        {children(width)}
      </Svg>
    </View>
  );
}

export function ChartText({ strong, color = colors.supporting, anchor = 'middle', ...props }) {
  return (
    <SvgText
      fontFamily={strong ? fonts.strong : fonts.regular}
      fontSize={12}
      fill={color}
      textAnchor={anchor}
      {...props}
    />
  );
}

/** A card for a chart, with its text form one tap away. `table()` gives Table's `head` and `rows`. */
export function ChartFrame({ title, table, children }) {
  const [showsTable, setShowsTable] = useState(false);
  const other = showsTable ? 'Show chart' : 'Show table';
  return (
    <Card
      title={title}
      action={
        <Button
          small
          variant="plain"
          title={other}
          label={`${other}: ${title}`}
          onPress={() => setShowsTable(!showsTable)}
        />
      }
    >
      {showsTable ? <Table label={title} {...table()} /> : children}
    </Card>
  );
}
