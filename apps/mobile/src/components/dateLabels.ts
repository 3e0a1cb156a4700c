const longDateFormat = new Intl.DateTimeFormat(undefined, {
  day: 'numeric',
  month: 'long',
  year: 'numeric',
});
const timeFormat = new Intl.DateTimeFormat(undefined, { hour: 'numeric', minute: '2-digit' });

export function isSameLocalDay(left: string | Date, right: string | Date): boolean {
  return new Date(left).toDateString() === new Date(right).toDateString();
}

export function formatDay(timestamp: string, now = new Date()): string {
  const yesterday = new Date(now.getFullYear(), now.getMonth(), now.getDate() - 1);
  if (isSameLocalDay(timestamp, now)) return 'Today';
  return isSameLocalDay(timestamp, yesterday)
    ? 'Yesterday'
    : longDateFormat.format(new Date(timestamp));
}

export function formatTime(timestamp: string): string {
  return timeFormat.format(new Date(timestamp));
}
