import { AppState, Platform } from 'react-native';

// A double of expo-notifications that keeps the limits of the real one on each platform.
// `phone` is the other side of it: the owner's answers and taps, and the passing of time.

const IOS_MOST_PENDING = 64;
const MINUTE_MS = 60_000;

// What the operating system keeps. It outlives the app.
let system;
// What lasts as long as the app's process.
let handler = null;
const responseListeners = new Set();

const isAndroid = () => Platform.OS === 'android';

const RANGES = { month: [0, 11], weekday: [1, 7], hour: [0, 23], minute: [0, 59] };
const REPEATING_PARTS = {
  daily: ['hour', 'minute'],
  weekly: ['weekday', 'hour', 'minute'],
  monthly: ['day', 'hour', 'minute'],
  yearly: ['month', 'day', 'hour', 'minute'],
};

function checkParts(trigger) {
  if (!REPEATING_PARTS[trigger.type]) throw new Error(`Unsupported trigger: ${trigger.type}`);
  // The library checks a monthly trigger's day against the current month.
  const lastDay = new Date(2000, (trigger.month ?? new Date().getMonth()) + 1, 0).getDate();
  for (const part of REPEATING_PARTS[trigger.type]) {
    const [least, most] = RANGES[part] ?? [1, lastDay];
    if (!(trigger[part] >= least && trigger[part] <= most)) {
      throw new RangeError(`The ${part} must be from ${least} to ${most}: ${trigger[part]}`);
    }
  }
}

// A repeating trigger has no start date: it sounds whenever the clock matches.
function soundsAt(trigger, time) {
  if (trigger.type === 'date') return trigger.date <= time;
  const date = new Date(time);
  const clock = {
    month: date.getMonth(),
    day: date.getDate(),
    weekday: date.getDay() + 1,
    hour: date.getHours(),
    minute: date.getMinutes(),
  };
  return REPEATING_PARTS[trigger.type].every((part) => trigger[part] === clock[part]);
}

async function deliver(request) {
  if (system.permission !== 'granted') return;
  if (AppState.currentState === 'active') {
    const behaviour = await handler?.handleNotification({ request });
    if (!behaviour?.shouldShowBanner) return;
  }
  system.shown.set(request.identifier, request);
  system.arrivals.push({ ...request.content, at: new Date() });
}

export const AndroidImportance = { HIGH: 6 };

export function setNotificationHandler(newHandler) {
  handler = newHandler;
}

export async function setNotificationChannelAsync(id) {
  system.channels.add(id);
}

export async function getPermissionsAsync() {
  const unasked = system.permission === 'undetermined';
  return {
    status: unasked && isAndroid() ? 'denied' : system.permission,
    granted: system.permission === 'granted',
    canAskAgain: unasked,
  };
}

export async function requestPermissionsAsync() {
  const canPrompt = !isAndroid() || system.channels.size > 0;
  if (system.permission === 'undetermined' && canPrompt) system.permission = system.answer;
  return getPermissionsAsync();
}

export async function scheduleNotificationAsync({ identifier, content, trigger }) {
  const request = {
    identifier: identifier ?? String(Math.random()),
    content: JSON.parse(JSON.stringify(content)),
    trigger,
  };
  await system.delay;
  if (isAndroid() && !system.channels.has(trigger?.channelId)) throw new Error('No such channel');

  if (!trigger?.type) {
    await deliver(request);
  } else if (trigger.type === 'date' && trigger.date <= Date.now()) {
    if (!isAndroid()) throw new Error('The time interval must be greater than 0');
  } else {
    if (trigger.type !== 'date') checkParts(trigger);
    const { pending } = system;
    const fits = isAndroid() || pending.has(identifier) || pending.size < IOS_MOST_PENDING;
    if (fits) pending.set(request.identifier, request);
  }
  return request.identifier;
}

export const getAllScheduledNotificationsAsync = async () => [...system.pending.values()];

export async function cancelScheduledNotificationAsync(identifier) {
  system.pending.delete(identifier);
}

export const getPresentedNotificationsAsync = async () =>
  [...system.shown.values()].map((request) => ({ request }));

export async function dismissNotificationAsync(identifier) {
  system.shown.delete(identifier);
}

export function addNotificationResponseReceivedListener(listener) {
  responseListeners.add(listener);
  return { remove: () => responseListeners.delete(listener) };
}

export const getLastNotificationResponse = () => system.lastResponse;

export function clearLastNotificationResponse() {
  system.lastResponse = null;
}

const titlesOf = (requests) => [...requests.values()].map(({ content }) => content.title);

export const phone = {
  /** A new phone, whose owner gives `answer` when asked for permission. */
  reset({ permission = 'undetermined', answer = 'granted' } = {}) {
    const [pending, shown, channels] = [new Map(), new Map(), new Set()];
    system = { permission, answer, pending, shown, channels, arrivals: [], lastResponse: null };
  },

  /** The owner changes the permission in the phone's settings. */
  setPermission(permission) {
    system.permission = permission;
  },

  /** Holds up every call to schedule until the function that it returns is called. */
  holdScheduling() {
    let release;
    system.delay = new Promise((resolve) => (release = resolve));
    return release;
  },

  /** Moves jest's clock on to `end`, delivering each notification in its minute. */
  async waitUntil(end) {
    const start = (Math.floor(Date.now() / MINUTE_MS) + 1) * MINUTE_MS;
    for (let time = start; time <= end; time += MINUTE_MS) {
      for (const request of system.pending.values()) {
        if (!soundsAt(request.trigger, time)) continue;
        if (request.trigger.type === 'date') system.pending.delete(request.identifier);
        jest.setSystemTime(time);
        await deliver(request);
      }
    }
    jest.setSystemTime(end);
  },

  /** The owner taps the notification with this title. */
  tap(title) {
    const request = [...system.shown.values()].find(({ content }) => content.title === title);
    const response = { notification: { request } };
    system.shown.delete(request.identifier);
    system.lastResponse = response;
    responseListeners.forEach((listener) => listener(response));
  },

  pendingTitles: () => titlesOf(system.pending),
  shownTitles: () => titlesOf(system.shown),
  arrivals: () => system.arrivals,
};

phone.reset();
