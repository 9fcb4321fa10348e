export const MOST_BYTES = 15 * 1024 * 1024;
export const MOST_PAGES = 64;
export const MOST_PIXELS = 100_000_000;

const MESSAGES = {
  'too-large': 'The file is larger than 15 MB.',
  'too-many-pages': `The PDF has more than ${MOST_PAGES} pages. Save the calendar pages as a file of their own.`,
  'too-many-pixels': 'The picture has more than 100 megapixels.',
  encrypted: 'The PDF needs a password. Save it without one.',
  broken: 'The file is damaged. Download or photograph it again.',
  'unsupported-type': 'This kind of file cannot be read. Use a PDF, or a JPEG, PNG or WebP picture.',
  empty: 'The file is empty.',
  blurred: 'The photo is too blurred to read. Take it again, closer and in good light.',
};

type RefusalCode = keyof typeof MESSAGES;

/** The file is at fault, so trying the same one again is useless. */
export class ReaderRefusal extends Error {
  override readonly name = 'ReaderRefusal';
  readonly code: RefusalCode;

  constructor(code: RefusalCode, options?: ErrorOptions) {
    super(MESSAGES[code], options);
    this.code = code;
  }
}
