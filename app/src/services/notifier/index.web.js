import { localWallTime } from '@dog-app/domain/reminders/wallClock';

import { createMemoryNotifier } from './memoryNotifier';

// A page cannot schedule a notification, so alerts wait in memory and arrive while it is open.

const CHECK_EVERY_MS = 5000;
const STATUSES = { granted: 'granted', denied: 'denied', default: 'undetermined' };

const memory = createMemoryNotifier();

// Phone browsers have no Notification, or none that a page may construct.
const permissionStatus = async () => STATUSES[window.Notification?.permission ?? 'denied'];

function showOutsidePage(alert) {
  try {
    const notification = new Notification(alert.title, { body: alert.body, tag: alert.id });
    notification.onclick = () => {
      window.focus();
      memory.open(alert);
    };
    return notification;
  } catch {
    return null;
  }
}

const outsidePage = new Map();

setInterval(() => {
  for (const alert of memory.fireDue(localWallTime(new Date()))) {
    if (!document.hasFocus()) outsidePage.set(alert.id, showOutsidePage(alert));
  }
}, CHECK_EVERY_MS);

export const notifier = {
  ...memory,
  permissionStatus,
  async requestPermission() {
    await window.Notification?.requestPermission();
    return permissionStatus();
  },
  dismiss(id) {
    outsidePage.get(id)?.close();
    outsidePage.delete(id);
    return memory.dismiss(id);
  },
};
