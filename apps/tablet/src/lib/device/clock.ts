/** The server's time, as an offset from the tablet's own, which may be minutes wrong. */
export interface Clock {
  offset: number;
  now: () => number;
  /** Starts timing a request. Call the result with the server's time from the reply. */
  startReading: () => (serverTime: string) => void;
}

export function createClock(localNow: () => number): Clock {
  const clock: Clock = {
    offset: 0,
    now: () => localNow() + clock.offset,
    startReading() {
      const askedAt = localNow();
      return (serverTime): void => {
        const uncertainty = (localNow() - askedAt) / 2;
        const measured = Math.round(Date.parse(serverTime) - askedAt - uncertainty);
        // A slow reply that agrees with the offset tells nothing new, and would make running clocks jump.
        if (Math.abs(measured - clock.offset) > uncertainty) clock.offset = measured;
      };
    },
  };
  return clock;
}
