import Slider from '@react-native-community/slider';
import { StyleSheet } from 'react-native';

import { colors, sizes } from '../../styles/theme';

export function RangeInput({ label, min, max, step, value, onChange }) {
  return (
    <Slider
      accessibilityLabel={label}
      minimumValue={min}
      maximumValue={max}
      step={step}
      value={value}
      onValueChange={onChange}
      tapToSeek
      minimumTrackTintColor={colors.olive}
      maximumTrackTintColor={colors.controlOutline}
      thumbTintColor={colors.olive}
      style={styles.slider}
    />
  );
}

const styles = StyleSheet.create({
  slider: { flex: 1, height: sizes.target },
});
