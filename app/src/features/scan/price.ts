import type { Translator } from '@waste/core/texts/translate';

export const formatPrice = (cents: number, t: Translator): string =>
  t('scan.price', { euros: Math.floor(cents / 100), cents: String(cents % 100).padStart(2, '0') });
