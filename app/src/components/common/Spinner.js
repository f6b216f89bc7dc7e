import { ActivityIndicator } from 'react-native';

import { colors } from '../../styles/theme';

export function Spinner({ color = colors.olive }) {
  return <ActivityIndicator aria-label="Working" color={color} />;
}
