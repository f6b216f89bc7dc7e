import {
  mdiAlertCircleOutline,
  mdiAlertOutline,
  mdiCheckCircleOutline,
  mdiInformationOutline,
} from '@mdi/js';
import { StyleSheet } from 'react-native';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { radius, space, tones } from '../../styles/theme';
import { Icon } from './Icon';
import { Column, Row } from './Layout';
import { Text } from './Text';

const ICONS = {
  neutral: mdiInformationOutline,
  info: mdiInformationOutline,
  good: mdiCheckCircleOutline,
  warning: mdiAlertOutline,
  error: mdiAlertCircleOutline,
};

/** A tinted banner. `children` go beneath the message, for buttons and further lines. */
export function Notice({ tone = 'info', icon = ICONS[tone], title, message, children, ...props }) {
  const { color, tint } = tones[tone];
  useAnnouncement(tone === 'error' && (title ?? message));
  return (
    <Row
      top
      gap="md"
      role={tone === 'error' ? 'alert' : undefined}
      style={[styles.notice, { backgroundColor: tint }]}
      {...props}
    >
      <Icon path={icon} size={22} color={color} />
      <Column fill gap="sm">
        {title ? (
          <Text variant="bodyStrong" color={color}>
            {title}
          </Text>
        ) : null}
        {message ? <Text variant="small">{message}</Text> : null}
        {children}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { padding: space.md, borderRadius: radius.card },
});
