import { type Duration, milliseconds } from "date-fns";

export const TEST_START_TIME = new Date("2027-01-10T12:00:00Z");

/** A clock that moves only when a test moves it. */
export function createTestClock() {
  let time = TEST_START_TIME;
  return {
    now: () => time,
    set(newTime: Date | string) {
      time = new Date(newTime);
    },
    advance(duration: Duration) {
      time = new Date(time.getTime() + milliseconds(duration));
    },
  };
}
