export function ReminderSync() {
  return null;
}
