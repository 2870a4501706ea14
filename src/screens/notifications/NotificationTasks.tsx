export function NotificationTasks() {
  return null;
}
