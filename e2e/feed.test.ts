import { newEmail } from '../server/src/accounts/test/world.ts';
import { eventually } from '../server/src/test/eventually.ts';
import { home, pressAndConfirm, startWithRelay } from './test/account.ts';
import { describeInBrowser, press, see } from './test/browser.ts';

describeInBrowser('the calendar feed', () => {
  let product;
  beforeAll(async () => void (product = await startWithRelay()));
  afterAll(() => product.stop());

  const linkOn = (page) => page.getByText(/\/feed\/[0-9a-f]{64}\.ics$/).innerText();
  const textAt = async (link) => (await fetch(link)).text();

  async function pageWithFeed(...addresses) {
    const page = await product.newPage({
      path: '/feed',
      addresses,
      permissions: ['clipboard-read', 'clipboard-write'],
    });
    await press(page, 'Sign in');
    await product.enterCode(page, newEmail());
    await press(page, 'Create link');
    return { page, link: await linkOn(page) };
  }

  test('after regenerating, the old link gives 404 and the new one a calendar', async () => {
    const { page, link } = await pageWithFeed(home());
    expect((await fetch(link)).status).toBe(200);
    await pressAndConfirm(page, 'Regenerate link');
    await eventually(async () => expect(await linkOn(page)).not.toBe(link));

    await press(page, 'Copy link');
    await see(page, 'Link copied');
    expect((await fetch(link)).status).toBe(404);
    expect(await textAt(await page.evaluate(() => navigator.clipboard.readText()))).toMatch(
      /^BEGIN:VCALENDAR\r\n.*DTSTART;VALUE=DATE:20270112.*END:VCALENDAR\r\n$/s,
    );
  });

  test('addresses and alarm can be chosen, and offline nothing can', async () => {
    const { page, link } = await pageWithFeed(home(), home('Grandma', 'Allee'));
    expect(await textAt(link)).toContain('Grandma');
    await press(page, /All addresses/, 'switch');
    await press(page, 'Grandma', 'checkbox');
    await press(page, /Alarm in the calendar/, 'switch');
    await eventually(async () => expect(await textAt(link)).toContain('BEGIN:VALARM'));
    expect(await textAt(link)).not.toContain('Grandma');

    await page.context().setOffline(true);
    await see(page, 'You are offline');
    expect(await page.getByRole('button', { name: 'Regenerate link' }).isDisabled()).toBe(true);
  });
});
