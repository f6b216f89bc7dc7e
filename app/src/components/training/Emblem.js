import { StyleSheet, View } from 'react-native';

import { colors, radius } from '../../styles/theme';
import { Icon } from '../common/Icon';

/** A circle that holds an icon or `children`. `ring` outlines it. */
export function Emblem({ icon, size, color, ground = colors.oliveFaint, ring = ground, children }) {
  return (
    <View
      style={[
        styles.circle,
        { minWidth: size, minHeight: size, backgroundColor: ground, borderColor: ring },
      ]}
    >
      {icon ? <Icon path={icon} size={Math.round(size * 0.56)} color={color} /> : children}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: radius.round,
  },
});
