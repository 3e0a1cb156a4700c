interface Timestamped {
  updatedAt: string;
}

/** The current time, but never earlier than `updatedAt`: restore keeps the later of two copies. */
export function getUpdateTimestamp({ updatedAt }: Timestamped): string {
  const now = new Date().toISOString();
  return now > updatedAt ? now : updatedAt;
}

function compareTimestamps(left: Timestamped, right: Timestamped): number {
  if (left.updatedAt === right.updatedAt) return 0;
  return left.updatedAt < right.updatedAt ? -1 : 1;
}

/** Sorts in place. Runs on each keystroke, when `records` is already in order. */
export function sortOldestFirst<T extends Timestamped>(records: T[]): T[] {
  const isSorted = records.every(
    (record, index) => compareTimestamps(record, records[index + 1] ?? record) <= 0,
  );
  return isSorted ? records : records.sort(compareTimestamps);
}
