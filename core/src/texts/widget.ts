import { bilingual } from './bilingual.ts';

export const widget = bilingual({}, {});
