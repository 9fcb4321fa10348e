import type { Language } from '@waste/core/texts/bilingual';
import { translators, type Translator } from '@waste/core/texts/translate';
import { getLocales } from 'expo-localization';
import { useStore } from './store';

const deviceLanguage = (): Language => ((getLocales()[0]?.languageCode ?? 'de') === 'de' ? 'de' : 'en');

export const currentT = (): Translator => translators[useStore.getState().state.language ?? deviceLanguage()];

export const useT = (): Translator =>
  translators[useStore(({ state }) => state.language) ?? deviceLanguage()];
