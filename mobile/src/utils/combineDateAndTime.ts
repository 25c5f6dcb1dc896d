/** Returns the instant with the local calendar date of `date` and the hour and minute of `time`. */
export function combineDateAndTime(date: Date | number, time: Date | number): number {
  const localTime = new Date(time);
  return new Date(date).setHours(localTime.getHours(), localTime.getMinutes(), 0, 0);
}
