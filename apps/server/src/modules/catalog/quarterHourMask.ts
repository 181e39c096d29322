import { QUARTER_HOURS_PER_DAY } from '@eightcount/domain/timesOfDay';

/** Returns the `bit(96)` value in which the bit of each of `quarterHours` is set. */
export function toQuarterHourMask(quarterHours: number[]): string {
  const bits = new Array<number>(QUARTER_HOURS_PER_DAY).fill(0);
  for (const quarterHour of quarterHours) bits[quarterHour] = 1;
  return bits.join('');
}
