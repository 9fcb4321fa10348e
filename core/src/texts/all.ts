// One line per feature. `t('home.title')` reads `title` of the export named `home`.
export * from './common.ts';
export * from './dates.ts';
export * from './sorting.ts';
export * from './reminders.ts';
export * from './widget.ts';
export * from './account.ts';
export * from './feed.ts';
export * from './mail.ts';
export * from './scan.ts';
export * from './ical.ts';
