/** The date picker has no browser version. There the date is typed. */
export const CalendarButton = (): null => null;
