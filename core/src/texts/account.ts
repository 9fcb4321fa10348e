import { bilingual } from './bilingual.ts';

export const account = bilingual({}, {});
