export function createFakeClock(initialNow: number) {
  let now = initialNow;
  return {
    now: () => now,
    advanceBy: (milliseconds: number) => {
      now += milliseconds;
    },
  };
}
