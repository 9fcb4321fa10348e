import { bilingual } from './bilingual.ts';

export const scan = bilingual({}, {});
