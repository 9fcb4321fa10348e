import type { Translator } from '@waste/core/texts/translate';

export function describePage(t: Translator): void {
  document.documentElement.lang = t.language;
  document.title = t('common.appName');
}

/** Browsers allow this over https and on the same machine only. Elsewhere the app needs its server to open. */
export function keepAppOffline(): void {
  navigator.serviceWorker?.register('/service-worker.js').catch(console.warn);
}
