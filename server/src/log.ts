/** The only way that a fault reaches the log. Its message may hold an address or a token; its kind and frames do not. */
export function logFault(where: string, fault: unknown): void {
  const { name = 'Error', code = '', stack = '' } = (fault ?? {}) as Partial<NodeJS.ErrnoException>;
  const frames = stack.split('\n').filter((line) => /^ {4}at .*:\d+:\d+\)?$/.test(line));
  console.error([`${where}: ${name} ${code}`.trim(), ...frames].join('\n'));
}
