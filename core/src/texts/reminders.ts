import { bilingual } from './bilingual.ts';

export const reminders = bilingual({}, {});
