export const LANGUAGES = ['de', 'en'] as const;
export type Language = (typeof LANGUAGES)[number];

/** A feature's texts. The type checker refuses a key that only one language has. */
export const bilingual = <Texts>(de: Texts, en: NoInfer<Texts>): Record<Language, Texts> => ({ de, en });
