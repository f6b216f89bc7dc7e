import { StackActions } from '@react-navigation/native';
import { useEffect } from 'react';

import { navigationRef } from '../../navigation/navigationRef';
import { onAlertOpened, useAlertsInPage, watchReminders } from '../../store/notifications';
import { showError } from '../../utils/toast';
import { DueAlert } from './DueAlert';

function openReminders({ dogId }) {
  const { name, params } = navigationRef.getCurrentRoute();
  if (name === 'Dog' && params.dogId === dogId && params.section === 'reminders') return;
  // A new screen on top, so that a half-filled form beneath it is kept.
  navigationRef.dispatch(StackActions.push('Dog', { dogId, section: 'reminders' }));
}

/** Keeps notifications in step with the reminders, and answers a tap on one. Mount it once. */
export function ReminderWatcher() {
  const alerts = useAlertsInPage();
  useEffect(() => watchReminders(showError), []);
  useEffect(() => onAlertOpened(openReminders), []);
  return alerts.length > 0 ? <DueAlert alerts={alerts} onOpen={openReminders} /> : null;
}
