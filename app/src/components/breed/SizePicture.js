import { mdiDogSide } from '@mdi/js';
import { StyleSheet, View } from 'react-native';

import { colors, radius } from '../../styles/theme';
import { Icon } from '../common/Icon';

const SHARE_OF_FRAME = { toy: 0.34, small: 0.45, medium: 0.57, large: 0.69, giant: 0.8 };

/** A dog drawn to the scale of its size class. */
export function SizePicture({ size, large }) {
  const frame = large ? 68 : 48;
  return (
    <View style={[styles.frame, { width: frame, height: frame }]}>
      <Icon path={mdiDogSide} size={Math.round(frame * SHARE_OF_FRAME[size])} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.goodTint,
    borderRadius: radius.round,
  },
});
