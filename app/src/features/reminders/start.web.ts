// A browser has neither widgets nor notifications that outlast the page.
export function startReminders(): void {}
export function useOpenTappedNotification(): void {}
