// One line per feature. `t('home.title')` reads `title` of the export named `home`.
export * from './account.ts';
export * from './addresses.ts';
export * from './collections.ts';
export * from './common.ts';
export * from './dates.ts';
export * from './feed.ts';
export * from './home.ts';
export * from './ical.ts';
export * from './import.ts';
export * from './mail.ts';
export * from './reminders.ts';
export * from './scan.ts';
export * from './settings.ts';
export * from './sorting.ts';
export * from './widget.ts';
