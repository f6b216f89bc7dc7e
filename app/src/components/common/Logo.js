import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';

import logo from '../../../assets/logo.json';

/** A paw rising over the horizon. `scripts/drawIcons.js` draws the app's icons from the same paths. */
export function Logo({ size }) {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <Rect width={100} height={100} rx={24} fill={logo.colors.ground} />
        <Path d={logo.paw} fill={logo.colors.paw} />
        <Path d={logo.horizon} fill={logo.colors.horizon} />
      </Svg>
    </View>
  );
}
