import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { useMeasuredWidth } from '../../hooks/useMeasuredWidth';
import { colors, space } from '../../styles/theme';
import { Column } from './Layout';
import { Text } from './Text';

// Room for a long word. A table that lacks it scrolls sideways.
const LEAST_COLUMN_WIDTH = 78;

function TableRow({ cells, isHead, variant, firstColumnShare }) {
  return (
    <View role="row" style={styles.row}>
      {cells.map((cell, index) => (
        <View
          key={index}
          role={isHead ? 'columnheader' : index === 0 ? 'rowheader' : 'cell'}
          style={[styles.cell, index === 0 && { flex: firstColumnShare }]}
        >
          <Text variant={variant} muted={isHead || index === 0}>
            {cell}
          </Text>
        </View>
      ))}
    </View>
  );
}

/** `head` and each of `rows` are arrays of text. The first cell names its row. `dense` suits wordy cells. */
export function Table({ label, head, rows, note, dense, firstColumnShare = 1 }) {
  const [room, measure] = useMeasuredWidth();
  const needed =
    (head.length - 1 + firstColumnShare) * LEAST_COLUMN_WIDTH * useWindowDimensions().fontScale;
  return (
    <Column gap="sm">
      <ScrollView horizontal tabIndex={needed > room ? 0 : -1} onLayout={measure}>
        <View role="table" aria-label={label} style={{ width: Math.max(room, needed) }}>
          <TableRow
            isHead
            variant="captionStrong"
            cells={head}
            firstColumnShare={firstColumnShare}
          />
          {rows.map((cells, index) => (
            <TableRow
              key={index}
              variant={dense ? 'caption' : 'small'}
              cells={cells}
              firstColumnShare={firstColumnShare}
            />
          ))}
        </View>
      </ScrollView>
      {note ? (
        <Text variant="caption" muted>
          {note}
        </Text>
      ) : null}
    </Column>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: space.sm,
    paddingVertical: space.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  cell: { flex: 1, minWidth: 0 },
});
