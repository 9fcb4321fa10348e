const QUIET_MS = 60_000;
const loggedAt = new Map<string, number>();

/**
 * The only way that a fault reaches the log. Its message may hold an address or a token; its kind and stack frames
 * do not. During an outage the same fault comes again and again, and is logged once a minute.
 */
export function logFault(where: string, fault: unknown): void {
  const { name = 'Error', code = '', stack = '' } = (fault ?? {}) as Partial<NodeJS.ErrnoException>;
  const title = `${where}: ${name} ${code}`.trim();
  if (Date.now() - (loggedAt.get(title) ?? 0) < QUIET_MS) return;
  loggedAt.set(title, Date.now());
  const frames = stack.split('\n').filter((line) => /^ {4}at .*:\d+:\d+\)?$/.test(line));
  console.error([title, ...frames].join('\n'));
}
