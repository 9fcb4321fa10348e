import { randomUUID } from 'node:crypto';
import { berlinInstant } from '@waste/core/days/berlin';
import { addressWith, every } from '@waste/core/reminders/test/addresses';
import { startRelay } from '../../server/src/mail/test/relay.ts';
import { press, see, startProduct } from './browser.ts';

const TODAY = '2027-01-11';

export function home(label = 'Home', street = 'Ring') {
  const address = addressWith(
    { Papier: every(14, '2027-01-12', 20), Bio: every(14, '2027-01-14', 20) },
    { enabled: false },
    label,
  );
  const profile = { ...address.profile, location: { ...address.profile.location, street } };
  return { ...address, profile, id: randomUUID(), binUse: { Papier: true, Bio: true } };
}

/** The product with a real SMTP server, on the day before a collection. */
export async function startWithRelay() {
  let now = berlinInstant(TODAY, '10:00');
  const relay = await startRelay();
  const product = await startProduct({ SMTP_URL: relay.url, WASTE_TODAY: TODAY }, { clock: () => now });

  /** From the sign-in screen to the answer to the code. */
  async function enterCode(page, email) {
    await page.getByLabel('E-mail address').fill(` ${email} `);
    await press(page, 'Send code');
    await see(page, 'Enter the code');
    await page.getByLabel('Code').fill(relay.codeFor(email).replace(/^\d{4}/, '$& '));
    await page.getByLabel('Code').press('Enter');
  }

  /** A new device, on Settings. */
  async function signedInPage(email, addresses, options = {}) {
    const page = await product.newPage({ path: '/settings', addresses, ...options });
    await press(page, /^Sign in/);
    await enterCode(page, email);
    await see(page, 'Everything is saved');
    return page;
  }

  return {
    ...product,
    relay,
    enterCode,
    signedInPage,
    setServerTime: (time) => void (now = berlinInstant(TODAY, time)),
    stop: () => product.stop().finally(relay.stop),
  };
}

export async function pressAndConfirm(page, name) {
  page.once('dialog', (dialog) => dialog.accept());
  await press(page, name);
}
