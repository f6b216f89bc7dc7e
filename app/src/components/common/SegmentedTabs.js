import { StyleSheet, View } from 'react-native';

import { colors, radius, space } from '../../styles/theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** In-page tabs. `tabs` maps each key to its title. They wrap when text is large. */
export function SegmentedTabs({ label, tabs, value, onChange }) {
  return (
    <View role="tablist" aria-label={label} style={styles.strip}>
      {Object.entries(tabs).map(([key, title]) => (
        <Touchable
          key={key}
          role="tab"
          aria-selected={key === value}
          onPress={() => onChange(key)}
          style={[styles.tab, key === value && styles.selected]}
        >
          <Text variant="smallStrong" color={key === value ? colors.onOlive : colors.oliveDark}>
            {title}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: 3,
    backgroundColor: colors.card,
    borderColor: colors.divider,
    borderWidth: 1,
    borderRadius: radius.control + 2,
  },
  tab: {
    flexGrow: 1,
    alignItems: 'center',
    paddingHorizontal: space.xs,
    borderRadius: radius.control,
  },
  selected: { backgroundColor: colors.olive },
});
