export function watchOnline(listener: (online: boolean) => void): void {
  const tell = (): void => listener(navigator.onLine);
  addEventListener('online', tell);
  addEventListener('offline', tell);
  tell();
}
