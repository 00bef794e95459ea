import { parseISO } from 'date-fns/parseISO';
import type { CalendarDate } from '@sunweeks/domain/calendarDate';
import type { Clock } from '../../src/services/deviceServices';

export interface FakeClock extends Clock {
  setDate(date: CalendarDate): void;
  /** Moves the clock forward, or backward for a negative `durationMs`. */
  advanceTime(durationMs: number): void;
}

// Shared, so that two clocks set to one date agree, whenever each was created.
const REFERENCE_TIME = Date.now();

function getOffsetMs(date: CalendarDate): number {
  return parseISO(`${date}T09:00`).getTime() - REFERENCE_TIME;
}

/** Creates a running clock, set to the morning of `initialDate` in the local time zone. */
export function createFakeClock(initialDate: CalendarDate): FakeClock {
  let offsetMs = getOffsetMs(initialDate);
  let systemTime = 0;
  return {
    getTime() {
      // A test can act twice within a millisecond, which a parent cannot.
      systemTime = Math.max(systemTime + 1, Date.now());
      return systemTime + offsetMs;
    },
    setDate(date) {
      offsetMs = getOffsetMs(date);
    },
    advanceTime(durationMs) {
      offsetMs += durationMs;
    },
  };
}
