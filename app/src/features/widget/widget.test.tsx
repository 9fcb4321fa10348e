import { act, render, screen, waitFor } from '@testing-library/react-native';
import { every } from '@waste/core/reminders/test/addresses';
import { translators } from '@waste/core/texts/translate';
import { widgetView } from '@waste/core/widget/plan';
import { Platform } from 'react-native';
import { redirectSystemPath } from '@/app/+native-intent';
import { openApp, press, setClock, storeAddresses } from '@/test/app';
import { setPreferences } from '@/store/edit';
import { home } from '../reminders/test/homes';
import { android, drawIosWidget, letSystemRedraw, textsIn, widgetTexts } from './test/home-screen';
import { updateWidget } from './update';

const DATES = { Papier: ['2027-01-12'], Bio: every(7, '2027-01-12', 3) };
const expectWidget = (...texts) => waitFor(() => expect(widgetTexts()).toEqual(texts));

async function openWith(...addresses) {
  storeAddresses(...addresses);
  await openApp();
}

beforeEach(() => {
  setClock('2027-01-11');
  android.size = { width: 160, height: 160 };
});

test('it shows every bin of the active address’s next day, and follows a switch of address and language', async () => {
  const first = home(DATES);
  await openWith(
    { ...first, profile: { ...first.profile, position: -1 } },
    home({ Restmüll: ['2027-01-14'] }, {}, 'Grandma'),
  );
  await expectWidget('Home', 'Tomorrow', 'Tue 12 Jan', 'Bio', 'Papier');
  await press('Switch address: Home');
  await press(/^Grandma/, 'radio');
  await expectWidget('Grandma', 'In 3 days', 'Thu 14 Jan', 'Restmüll');
  await act(() => setPreferences({ language: 'de' }));
  await expectWidget('Grandma', 'In 3 Tagen', 'Do 14.1.', 'Restmüll');
});

test('it moves on at Berlin midnight without the app, until the dates run out', async () => {
  await openWith(home(DATES));
  const shownAt = async (day, time) => {
    setClock(day, time);
    await act(letSystemRedraw);
    return widgetTexts()[1];
  };
  expect(await shownAt('2027-01-11', '23:59')).toBe('Tomorrow');
  expect(await shownAt('2027-01-12', '00:00')).toBe('Today');
  expect(await shownAt('2027-01-13', '00:00')).toBe('In 6 days');
  expect(await shownAt('2027-01-27', '00:00')).toBe('Dates have run out');
});

test('without an address it asks for one', async () => {
  await openWith();
  await expectWidget('Waste Calendar', 'Add an address', 'Your next collection will show here.');
});

test('more bins than rows are all named in one line', async () => {
  await openWith(
    home(
      Object.fromEntries(
        ['Restmüll', 'Bio', 'Papier', 'Gelber Sack', 'Glas'].map((name) => [name, ['2027-01-12']]),
      ),
    ),
  );
  await expectWidget('Home', 'Tomorrow', 'Tue 12 Jan', 'Restmüll, Bio, Papier, Gelber Sack, Glas');
});

test('a wide widget adds the following days, with dots, a dark look and a link to the day', async () => {
  const address = home(DATES);
  android.size = { width: 320, height: 160 };
  await openWith(address);
  await updateWidget();
  const view = widgetView(address, '2027-01-11', translators.en);
  const [light, dark] = ['light', 'dark'].map((look) =>
    Platform.OS === 'ios' ? drawIosWidget(view, 'systemMedium', look) : android.drawn[look],
  );
  expect(textsIn(light).slice(-4)).toEqual(['Tue 19 Jan', 'Bio', 'Tue 26 Jan', 'Bio']);
  const drawn = async (tree) => JSON.stringify(Platform.OS === 'ios' ? (await render(tree)).toJSON() : tree);
  const [inLight, inDark] = [await drawn(light), await drawn(dark)];
  for (const part of ['#8a5a2b', '#1f6fd0', `wastecalendar:///?address=${address.id}&day=2027-01-12`]) {
    expect(inLight).toContain(part);
  }
  expect([inLight.includes('#1c1c1e'), inDark.includes('#1c1c1e')]).toEqual([false, true]);
});

if (Platform.OS === 'ios') {
  test('the lock screen names the day and its bins', async () => {
    await openWith();
    const view = widgetView(home(DATES), '2027-01-11', translators.en);
    expect(textsIn(drawIosWidget(view, 'accessoryInline'))).toEqual(['Tomorrow: Bio, Papier']);
    expect(textsIn(drawIosWidget(view, 'accessoryRectangular'))).toEqual([
      'Tomorrow · Tue 12 Jan',
      'Bio, Papier',
    ]);
  });
}

test('the widget’s link opens its day', async () => {
  const address = home(DATES);
  storeAddresses(address);
  await openApp(redirectSystemPath({ path: `wastecalendar:///?address=${address.id}&day=2027-01-19` }));
  await screen.findByRole('radio', { name: 'Month', checked: true });
});

test('a file opened with the app goes to the import', () => {
  expect(redirectSystemPath({ path: 'content://downloads/a%20b.ics' })).toBe(
    '/import?file=content%3A%2F%2Fdownloads%2Fa%2520b.ics',
  );
});
