import { readFile } from 'node:fs/promises';
import { dump, newEmail, rowsOf } from '../server/src/accounts/test/world.ts';
import { eventually } from '../server/src/test/eventually.ts';
import { home, pressAndConfirm, startWithRelay } from './test/account.ts';
import { describeInBrowser, press, see } from './test/browser.ts';

describeInBrowser('accounts', () => {
  let product;
  beforeAll(async () => void (product = await startWithRelay()));
  afterAll(() => product.stop());

  const stored = () => dump(product.server.database);

  test('from sign-in to a received reminder, and on to unsubscribing', async () => {
    const [email, address] = [newEmail(), home()];
    const page = await product.newPage({ path: `/address/${address.id}/reminders`, addresses: [address] });
    await page.getByRole('switch').first().click();

    await press(page, 'Remind me by e-mail');
    await product.enterCode(page, email);
    await see(page, 'E-mails go to');

    product.setServerTime('17:59');
    await eventually(async () => expect(await stored()).toContain('public.mail_reminders'));
    expect(product.relay.remindersTo(email)).toEqual([]);
    product.setServerTime('18:00');
    await eventually(() =>
      expect(product.relay.remindersTo(email)).toMatchObject([{ subject: 'Tomorrow: Papier (Home)' }]),
    );

    await page.goto(/http\S+/.exec(product.relay.remindersTo(email)[0].text)[0]);
    await press(page, 'Stop the e-mails');
    await see(page, 'Unsubscribed');
  });

  test('a bad address and a wrong code are named beside their fields', async () => {
    const page = await product.newPage({ path: '/sign-in' });
    await page.getByLabel('E-mail address').fill('erika@example');
    await press(page, 'Send code');
    await see(page, 'That is not a valid e-mail address.');
    await page.getByLabel('E-mail address').fill(newEmail());
    await press(page, 'Send code');
    await page.getByLabel('Code').fill('00000000');
    await press(page, 'Sign in');
    await see(page, 'The code is wrong or has expired.');
  });

  test('a partner with the same home sees one address, and that the bin is out', async () => {
    const email = newEmail();
    const first = await product.signedInPage(email, [home('Ours')]);
    const second = await product.signedInPage(email, [home('Mine')]);
    await first.goto('/');
    await see(first, 'Mark as done');
    await first.context().setOffline(true);
    await press(first, 'Mark as done');
    await first.context().setOffline(false);
    await eventually(async () => expect(await stored()).toMatch(/2027-01-12"+:true/));

    await second.goto('/');
    await see(second, 'It’s out');
    await second.goto('/addresses');
    await see(second, 'Ours');
    expect(await second.getByText('Mine').count()).toBe(0);
  });

  test('an edit made while the server is away is sent again by itself', async () => {
    const address = home('Away');
    const page = await product.signedInPage(newEmail(), [address]);
    let refused = 0;
    await page.route('**/api/sync', (route) => {
      const hasEdit = route.request().postDataJSON().outbox.length > 0;
      return hasEdit && ++refused <= 2 ? route.abort() : route.continue();
    });
    await page.goto('/');
    await press(page, 'Mark as done');
    const query = `select records -> 'done' as done from addresses where id = '${address.id}'`;
    await eventually(async () =>
      expect(await rowsOf(product.server.database, query)).toEqual([{ done: { '2027-01-12': true } }]),
    );
    expect(refused).toBe(3);
  });

  test('a 401 asks for a sign-in and loses nothing', async () => {
    const email = newEmail();
    const page = await product.signedInPage(email, [home()]);
    await rowsOf(product.server.database, 'delete from sessions');
    await page.goto('/');
    await see(page, 'Please sign in again');
    await press(page, 'Mark as done');
    await press(page, 'Sign in');
    await product.enterCode(page, email);

    const other = await product.signedInPage(email, []);
    await other.goto('/');
    await see(other, 'It’s out');
  });

  test.each([
    ['Remove from this device', 1],
    ['Add to my account', 2],
  ])("the next user is asked about the earlier one's addresses: %s", async (answer, copies) => {
    const street = `Geheimweg${copies}`;
    const count = async () => (await stored()).split(street).length - 1;
    const page = await product.signedInPage(newEmail(), [home('Home', street)]);
    await press(page, 'Sign out');
    await press(page, /^Sign in/);
    await product.enterCode(page, newEmail());
    await see(page, 'Are these your addresses?');
    expect(await count()).toBe(1);
    await press(page, answer);
    await eventually(async () =>
      expect(
        await rowsOf(product.server.database, 'select from sessions where served_version is null'),
      ).toEqual([]),
    );
    expect(await count()).toBe(copies);
  });

  test('data can be exported, and deleting the account leaves it on the device only', async () => {
    const email = newEmail();
    const page = await product.signedInPage(email, [home('Datscha', 'Verborgenweg')]);
    const [download] = await Promise.all([page.waitForEvent('download'), press(page, 'Export account data')]);
    expect(JSON.parse(await readFile(await download.path(), 'utf8'))).toMatchObject({
      email,
      addresses: [{ profile: { label: 'Datscha' } }],
    });

    await pressAndConfirm(page, 'Delete account');
    await see(page, 'Your account has been deleted');
    expect(await stored()).not.toMatch(new RegExp(`${email}|Verborgenweg`));
    await page.goto('/addresses');
    await see(page, 'Datscha');
  });
});
