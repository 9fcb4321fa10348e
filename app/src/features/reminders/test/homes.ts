import { randomUUID } from 'node:crypto';
import { addressWith } from '@waste/core/reminders/test/addresses';

/** An address that the storage accepts, with reminders on unless `reminder` says otherwise. */
export const home = (dates, reminder = {}, label = 'Home') => ({
  ...addressWith(dates, reminder, label),
  id: randomUUID(),
});
