import { StyleSheet, View } from 'react-native';

import { colors, space } from '../../styles/theme';
import { Text } from './Text';

function TableRow({ cells, isHead, firstColumnShare }) {
  return (
    <View role="row" style={styles.row}>
      {cells.map((cell, index) => (
        <View
          key={index}
          role={isHead ? 'columnheader' : index === 0 ? 'rowheader' : 'cell'}
          style={[styles.cell, index === 0 && { flex: firstColumnShare }]}
        >
          <Text variant={isHead ? 'captionStrong' : 'small'} muted={isHead || index === 0}>
            {cell}
          </Text>
        </View>
      ))}
    </View>
  );
}

/** `head` and each of `rows` are arrays of text. The first cell names its row. */
export function Table({ label, head, rows, firstColumnShare = 1 }) {
  return (
    <View role="table" aria-label={label}>
      <TableRow isHead cells={head} firstColumnShare={firstColumnShare} />
      {rows.map((cells, index) => (
        <TableRow key={index} cells={cells} firstColumnShare={firstColumnShare} />
      ))}
    </View>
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
