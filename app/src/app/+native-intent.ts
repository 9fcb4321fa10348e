/** "Open with" starts the app with a file's own address in place of a route. */
export const redirectSystemPath = ({ path }: { path: string }): string =>
  /^(file|content):/i.test(path) ? `/import?file=${encodeURIComponent(path)}` : path;
