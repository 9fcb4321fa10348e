export const MAX_ICALENDAR_BYTES = 1024 * 1024;
/** Twice what fits into such a file without repeat rules. */
export const MOST_DATES = 20_000;

const MESSAGES = {
  empty: 'The file is empty.',
  'too-large': 'The file is too large: an iCalendar file may have 1 MB.',
  'not-a-calendar':
    'This is not an iCalendar (.ics) file. A failed download often leaves a web page instead.',
  'cut-off': 'The file is cut off before its end, so dates may be missing. Download it again.',
  'too-many-dates': 'The file repeats its events too often, or has too many, to be a waste calendar.',
};

export type RefusalCode = keyof typeof MESSAGES;

/** A file of which nothing is imported. */
export class ICalendarRefusal extends Error {
  readonly code: RefusalCode;

  constructor(code: RefusalCode) {
    super(MESSAGES[code]);
    this.name = 'ICalendarRefusal';
    this.code = code;
  }
}
