import { createInstance, type ParseKeys, type TFunction } from 'i18next';
import * as features from './all.ts';
import { LANGUAGES, type Language } from './bilingual.ts';

type Texts = { [Feature in keyof typeof features]: (typeof features)[Feature]['de'] };

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: Texts };
  }
}

export type TextKey = ParseKeys;

/** Looks up texts in one language, which it also names. */
export type Translator = TFunction & { language: Language };

const textsIn = (language: Language): object =>
  Object.fromEntries(Object.entries(features).map(([feature, texts]) => [feature, texts[language]]));

const i18n = createInstance();
void i18n.init({
  resources: Object.fromEntries(LANGUAGES.map((language) => [language, { translation: textsIn(language) }])),
  initAsync: false,
  // Whoever puts a text into HTML escapes it. A resident's "{{" or "$t(" stays as typed.
  interpolation: { escapeValue: false, skipOnVariables: true },
});

const translatorFor = (language: Language): Translator =>
  Object.assign(i18n.getFixedT(language), { language });

export const translators: Record<Language, Translator> = { de: translatorFor('de'), en: translatorFor('en') };
