import { changesToCopy } from '../address/household.ts';
import { FIRST_STATE, withLocalChanges } from '../device/state.ts';
import { addressWith } from '../reminders/test/addresses.ts';
import { joinAccount, withoutAddresses } from './membership.ts';
import { retryDelay, runSync } from './run.ts';

const ID = '00000000-0000-4000-8000-000000000001';
const HOME = changesToCopy(addressWith({}), ID);

test('without an account nothing is queued or sent', async () => {
  const state = withLocalChanges(FIRST_STATE, HOME);
  const refuse = () => Promise.reject(new Error('used'));
  await runSync({ read: () => state, update: refuse, send: refuse });
  expect(state.sync).toBeNull();
});

test("a reply for the earlier user does not reach the next one's device", async () => {
  let state = joinAccount(FIRST_STATE, { accountId: 'erika', email: 'erika@example.org' });
  await runSync({
    read: () => state,
    update: async (change) => void (state = change(state)),
    async send() {
      state = joinAccount(withoutAddresses(state), { accountId: 'max', email: 'max@example.org' });
      return { cursor: 1, acknowledged: 0, changes: HOME, notices: [] };
    },
  });
  expect(state).toMatchObject({ sync: { accountId: 'max', cursor: 0 } });
  expect(state.household).toEqual({});
});

test('the wait doubles with each failure, up to five minutes', () => {
  expect([1, 2, 3, 9, 2000].map((failures) => retryDelay(failures, 1) / 1000)).toEqual([2, 4, 8, 300, 300]);
  expect(retryDelay(3, 0)).toBe(4000);
});
