import { daysBetween } from './days.js';

const MONTHS =
  'January February March April May June July August September October November December'.split(
    ' ',
  );
const NEAR_DAYS = { '-1': 'Yesterday', 0: 'Today', 1: 'Tomorrow' };

const monthName = (dayOrMonth) => MONTHS[dayOrMonth.slice(5, 7) - 1];

/** "6 Jan". */
export const formatDayAndMonth = (day) => `${+day.slice(8, 10)} ${monthName(day).slice(0, 3)}`;

/** "6 Jan 2027". */
export const formatDay = (day) => `${formatDayAndMonth(day)} ${day.slice(0, 4)}`;

/** "Today", "Yesterday" or "Tomorrow", else as `formatDay`. */
export const formatNearDay = (day, today) => NEAR_DAYS[daysBetween(today, day)] ?? formatDay(day);

/** "January 2027", from `YYYY-MM` or a day. */
export const formatMonth = (month) => `${monthName(month)} ${month.slice(0, 4)}`;
