import type { Translator } from '@waste/core/texts/translate';

export function describePage(t: Translator): void {
  document.documentElement.lang = t.language;
  document.title = t('common.appName');
}
