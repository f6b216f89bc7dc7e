import { useIsFocused } from '@react-navigation/native';
import { KeyboardAvoidingView, Modal, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, radius, sizes, space } from '../../styles/theme';

/** A panel over the dimmed screen. Mount it to open it. Escape and Android's Back call `onClose`. */
export function Dialog({ label, wide, onClose, children }) {
  const { top, bottom } = useSafeAreaInsets();
  // The browser's Back can change tabs beneath a dialog, which then waits with its own screen.
  const isFocused = useIsFocused();
  return (
    <Modal
      visible={isFocused}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={label}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <View
          style={[
            styles.panel,
            { marginTop: top + space.lg, marginBottom: bottom + space.lg },
            wide && styles.wide,
          ]}
        >
          {children}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.scrim,
  },
  panel: {
    flexShrink: 1,
    width: '90%',
    maxWidth: sizes.dialog,
    overflow: 'hidden',
    backgroundColor: colors.card,
    borderRadius: radius.card,
  },
  wide: { width: '94%', maxWidth: sizes.form },
});
