import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';

import logo from '../../../assets/logo.json';
import { colors } from '../../styles/theme';

/** A paw rising over the horizon. `scripts/drawIcons.js` draws the app's icons from the same paths. */
export function Logo({ size }) {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <Rect width={100} height={100} rx={24} fill={colors.olive} />
        <Path d={logo.paw} fill={colors.warningTint} />
        <Path d={logo.horizon} fill={colors.onOlive} />
      </Svg>
    </View>
  );
}
