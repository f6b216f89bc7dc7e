import { useEffect } from 'react';

import { AccountWatcher } from '../components/account/AccountWatcher';
import { ReminderWatcher } from '../components/reminders/ReminderWatcher';
import { loadAllEntries } from '../store/entries';
import { showError } from '../utils/toast';

/** The work that goes on behind every screen. It starts once the first one is drawn. */
export function Background() {
  useEffect(() => {
    loadAllEntries().catch(showError);
  }, []);

  return (
    <>
      <ReminderWatcher />
      <AccountWatcher />
    </>
  );
}
