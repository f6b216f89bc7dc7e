import { StyleSheet } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { colors, space } from '../../styles/theme';

/** Stands in for content that is on its way. */
export function Loading() {
  return (
    <ActivityIndicator aria-label="Loading" color={colors.olive} size={32} style={styles.loading} />
  );
}

const styles = StyleSheet.create({
  loading: { flexGrow: 1, padding: space.xl },
});
