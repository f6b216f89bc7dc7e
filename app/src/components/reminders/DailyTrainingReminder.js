export function DailyTrainingReminder() {
  return null;
}
