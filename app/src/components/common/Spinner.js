import { StyleSheet, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { colors, space } from '../../styles/theme';

export function Spinner({ color = colors.olive, size = 20, label = 'Working' }) {
  return <ActivityIndicator aria-label={label} color={color} size={size} />;
}

/** Stands in for content that is on its way. */
export function Loading() {
  return (
    <View style={styles.loading}>
      <Spinner size={32} label="Loading" />
    </View>
  );
}

const styles = StyleSheet.create({
  loading: { flexGrow: 1, justifyContent: 'center', padding: space.xl },
});
