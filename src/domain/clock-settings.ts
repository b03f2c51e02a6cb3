interface DeviceCalendar {
  uses24hourClock: boolean | null;
  timeZone: string | null;
}

export function selectClockSettings([calendar]: readonly DeviceCalendar[]): {
  is24Hour: boolean;
  deviceTimeZone: string;
} {
  return {
    is24Hour: calendar?.uses24hourClock ?? true,
    deviceTimeZone: calendar?.timeZone ?? 'UTC',
  };
}
