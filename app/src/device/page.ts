import type { Translator } from '@waste/core/texts/translate';

/** Only a web page has a title and a language to declare. */
export function describePage(_t: Translator): void {}

/** A phone has the app's files already. */
export function keepAppOffline(): void {}
