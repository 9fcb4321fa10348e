import { bilingual } from './bilingual.ts';

export const mail = bilingual({}, {});
