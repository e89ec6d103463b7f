import dayjs from 'dayjs';
import relativeTime from 'dayjs/plugin/relativeTime';

dayjs.extend(relativeTime);

const JUST_NOW_MS = 60_000;

/** A time after nowMs, which a slow device clock produces, reads "just now". */
export function formatRelativeTime(
  time: string | number,
  nowMs: number,
): string {
  const moment = dayjs(time);
  return nowMs - moment.valueOf() < JUST_NOW_MS
    ? 'just now'
    : moment.from(nowMs);
}
