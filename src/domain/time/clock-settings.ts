import { isSupportedTimeZone, SYSTEM_TIME_ZONE } from './local-time';

interface DeviceCalendar {
  uses24hourClock: boolean | null;
  timeZone: string | null;
}

export function selectClockSettings([calendar]: readonly DeviceCalendar[]): {
  is24Hour: boolean;
  deviceTimeZone: string;
} {
  const timeZone = calendar?.timeZone;
  return {
    is24Hour: calendar?.uses24hourClock ?? true,
    // Hermes rejects some names that a phone reports, such as Asia/Kolkata on iOS.
    deviceTimeZone: timeZone && isSupportedTimeZone(timeZone) ? timeZone : SYSTEM_TIME_ZONE,
  };
}
