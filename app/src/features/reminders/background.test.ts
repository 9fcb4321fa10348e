import { addDays } from '@waste/core/days/day';
import { providerChanges } from '@waste/core/sources/refresh';
import { resolveAddress } from '@/api/lookup';
import { setClock, startServer, storeAddresses } from '@/test/app';
import { widgetTexts } from '../widget/test/home-screen';
import { home } from './test/homes';
import { pendingNotifications, phone, runBackgroundTask } from './test/phone';

let server;
beforeAll(async () => {
  setClock('2027-01-11');
  server = await startServer();
});
afterAll(() => server.stop());

test('with no screen drawn, a background run fetches a moved date, announces it once and replans', async () => {
  const query = { postcode: '50667', street: 'Musterweg', number: '3' };
  const address = home({});
  const provider = providerChanges(address, query, await resolveAddress(query), '2027-01-11')[0].value;
  const paper = provider.bins.find(({ category }) => category === 'paper');
  const moved = paper.pickups.find(({ date }) => date > '2027-01-14');
  const day = moved.date;
  // What the authority said before it moved this one forward.
  moved.date = addDays(day, 1);
  storeAddresses({
    ...address,
    sources: { provider: { ...provider, bins: [paper] } },
    binUse: Object.fromEntries(provider.bins.map((bin) => [bin.key, bin === paper])),
  });
  phone.permission = 'granted';

  setClock('2027-01-13', '03:00');
  await runBackgroundTask();
  const [announcement] = phone.shown.values();
  expect(announcement.content).toMatchObject({ title: 'Dates have changed', sound: false, data: { day } });
  expect(announcement.content.body).toMatch(
    new RegExp(`^${paper.name} moved from \\w+ \\d+ \\w+ to \\w+ \\d+ \\w+$`),
  );
  const days = pendingNotifications().map(({ data }) => data.day);
  expect(days).toContain(day);
  expect(days).not.toContain(addDays(day, 1));
  expect(widgetTexts()).toContain(paper.name);

  setClock('2027-01-14', '04:00');
  await runBackgroundTask();
  expect(phone.shown.size).toBe(1);
});
