import { addDays } from 'date-fns/addDays';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';

/** Returns the `YYYY-MM-DD` day on which `time` falls in the device's time zone. */
export const formatCalendarDate = (time) => formatISO(time, { representation: 'date' });

/** Adds `dayCount` days to a `YYYY-MM-DD` date. */
export const shiftCalendarDate = (date, dayCount) =>
  formatCalendarDate(addDays(parseISO(date), dayCount));
