import { bilingual } from './bilingual.ts';

export const sorting = bilingual({}, {});
