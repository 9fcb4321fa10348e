import Table from 'cli-table3';

export interface Outcome {
  /** What `--json` prints. */
  json: unknown;
  /** What people see. */
  text: () => string;
  exitCode?: number;
}

/** Keeps a provider's or a file's text from steering the terminal. */
export const printable = (text: string): string => text.replace(/[^\P{Cc}\n]/gu, ' ');

export function table(head: string[], rows: (string | number)[][]): string {
  const drawn = new Table({ head, style: { head: [], border: [], compact: true } });
  for (const row of rows) drawn.push(row);
  return drawn.toString();
}
