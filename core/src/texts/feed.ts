import { bilingual } from './bilingual.ts';

export const feed = bilingual({}, {});
