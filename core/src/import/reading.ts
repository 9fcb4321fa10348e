import type { CalendarEvent } from '../calendar/calendar.ts';

/** A rectangle on a page, in shares (0 to 1) of its width and height. Pages count from 0. */
export interface PageArea {
  page: number;
  left: number;
  top: number;
  width: number;
  height: number;
}

export interface ReadEvent extends CalendarEvent {
  /** 0 to 1. An iCalendar file's events have 1. */
  confidence: number;
  /** One of the reading's districts. Without it, the event is for everyone. */
  district?: string;
  /** Where on the page it stands. */
  area?: PageArea;
  /** The bin is only a guess from this unknown mark's colour. Naming the mark replaces it. */
  markId?: string;
}

/** Everything found in a calendar file, before the resident has chosen anything. */
export interface Reading {
  events: ReadEvent[];
  /** As printed: "Tour 1", "A1", "Biotonne 2". */
  districts: string[];
  /** Entries that could not be used. */
  skipped: number;
}

/** Review shows less certain dates first and flags them. */
export const FLAGGED_BELOW = 0.6;

/** A colour, icon or code that stands on some days and that the page does not explain. */
export interface UnknownMark {
  id: string;
  /** Its letters, if it has any. */
  text: string;
  /** `#rrggbb` */
  colour: string;
  /** One example, to show with "What is this?". */
  area: PageArea;
  dates: Omit<ReadEvent, 'bin' | 'category'>[];
}

/** The reading of a PDF or of photos. */
export interface DocumentReading extends Reading {
  unknownMarks: UnknownMark[];
  /** What the pages leave open. Ask for it and read again: until then their dates are left out. */
  missing: ('year' | 'month')[];
  /** All pages of the files, also those that were not read. */
  pageCount: number;
}
