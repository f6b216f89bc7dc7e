import { StyleSheet, View } from 'react-native';

import { colors, space } from '../../styles/theme';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';

/** Tabs within a section, underlined so that they do not rival the strip above. */
export function ViewTabs({ label, views, value, onChange }) {
  return (
    <View role="tablist" aria-label={label} style={styles.strip}>
      {views.map(({ key, title, icon }) => {
        const color = key === value ? colors.oliveDark : colors.supporting;
        return (
          <Touchable
            key={key}
            role="tab"
            aria-selected={key === value}
            onPress={() => onChange(key)}
            style={[styles.tab, key === value && styles.selected]}
          >
            <Icon path={icon} size={20} color={color} />
            <Text variant={key === value ? 'bodyStrong' : 'body'} color={color}>
              {title}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderBottomWidth: 1,
    borderBottomColor: colors.oliveSoft,
  },
  tab: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    marginBottom: -1,
    borderBottomWidth: 3,
    borderBottomColor: colors.transparent,
  },
  selected: { borderBottomColor: colors.olive },
});
