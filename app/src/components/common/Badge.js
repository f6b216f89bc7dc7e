import { StyleSheet } from 'react-native';

import { radius, space, tones } from '../../styles/theme';
import { Icon } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';

export function Badge({ text, icon, tone = 'neutral' }) {
  const { color, tint } = tones[tone];
  return (
    <Row gap="xs" style={[styles.badge, { backgroundColor: tint }]}>
      {icon && <Icon path={icon} size={14} color={color} />}
      <Text variant="captionStrong" color={color} style={styles.text}>
        {text}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: radius.card,
  },
  text: { flexShrink: 1 },
});
