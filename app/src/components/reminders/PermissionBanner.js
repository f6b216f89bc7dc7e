import { mdiBellOffOutline } from '@mdi/js';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { arrivesOnlyInPage, openSettings, usePermission } from '../../store/notifications';
import { Notice } from '../common/Notice';
import { PermissionButton } from './PermissionButton';

const CONSEQUENCE = arrivesOnlyInPage
  ? 'Your reminders are saved and show on this page, but not while you are in another tab.'
  : 'Your reminders are saved and show here, but your phone will not alert you.';

/** Shown while reminders cannot send notifications. */
export function PermissionBanner() {
  const permission = usePermission();
  const navigation = useNavigation();
  if (!permission || permission === 'granted') return null;

  // A page cannot open the browser's settings, so the app's own say where to look.
  const openOwnSettings = () => navigation.popTo('Tabs', { screen: 'Settings' });
  return (
    <Notice
      tone="warning"
      icon={mdiBellOffOutline}
      title="Notifications are off"
      message={CONSEQUENCE}
    >
      <PermissionButton
        permission={permission}
        onOpenSettings={openSettings ?? openOwnSettings}
        style={styles.button}
      />
    </Notice>
  );
}

const styles = StyleSheet.create({
  button: { alignSelf: 'flex-start' },
});
