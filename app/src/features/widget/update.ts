// Widgets exist on phones only: see update.ios.ts and update.android.ts.
export function startWidget(): void {}
export async function updateWidget(): Promise<void> {}
