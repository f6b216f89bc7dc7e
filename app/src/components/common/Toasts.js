import { mdiAlertCircleOutline, mdiCheckCircleOutline, mdiClose } from '@mdi/js';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useClearance } from '../../hooks/useToastClearance';
import { colors, radius, shadow, sizes, space } from '../../styles/theme';
import { IconButton } from './Button';
import { Icon } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

function ToastBody({ icon, color, message, action, hide }) {
  useAnnouncement(message);
  const marginBottom = useClearance(({ height }) => height);

  function act() {
    hide();
    action.onPress();
  }

  return (
    <Row role="alert" style={[styles.toast, { backgroundColor: color, marginBottom }]}>
      <Icon path={icon} size={20} color={colors.onOlive} />
      <Text variant="small" color={colors.onOlive} style={styles.message}>
        {message}
      </Text>
      {action && (
        <Touchable onPress={act} style={styles.action}>
          <Text variant="smallStrong" color={colors.onOlive} style={styles.actionTitle}>
            {action.label}
          </Text>
        </Touchable>
      )}
      <IconButton
        icon={mdiClose}
        label="Close message"
        color={colors.onOlive}
        onPress={() => hide()}
      />
    </Row>
  );
}

// The library parks a hidden toast off screen, where the keyboard could still reach it.
function toastOf(icon, color) {
  return function VisibleToast({ isVisible, hide, props }) {
    return isVisible ? <ToastBody icon={icon} color={color} hide={hide} {...props} /> : null;
  };
}

const LOOKS = {
  success: toastOf(mdiCheckCircleOutline, colors.oliveDark),
  error: toastOf(mdiAlertCircleOutline, colors.error),
};

export function Toasts() {
  const { bottom } = useSafeAreaInsets();
  return <Toast config={LOOKS} position="bottom" bottomOffset={bottom + sizes.tabBar + space.md} />;
}

const styles = StyleSheet.create({
  toast: {
    ...shadow,
    alignSelf: 'flex-end',
    maxWidth: 340,
    marginHorizontal: space.lg,
    paddingLeft: space.md,
    borderRadius: radius.control,
  },
  message: { flexShrink: 1, paddingVertical: space.sm },
  action: { alignItems: 'center' },
  actionTitle: { textDecorationLine: 'underline' },
});
