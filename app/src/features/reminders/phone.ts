// What the screens ask of the phone. Its web twin keeps the planner and the native modules out of the browser.
import { now } from '@/device/clock';
import { showNow } from '@/device/notifications';
import { askPermission, openSetting } from '@/device/obstacles';
import { currentT } from '@/store/language';
import type { Problem } from './status';
import { updateReminders } from './update';

export const askToRing = async (): Promise<'on' | 'denied' | 'web'> =>
  (await askPermission()) === 'granted' ? 'on' : 'denied';

export async function solve(problem: Problem): Promise<void> {
  if (problem !== 'failure') await openSetting(problem);
  await updateReminders();
}

export function sendTestNotification(): Promise<void> {
  const t = currentT();
  const words = { title: t('reminders.health.testTitle'), body: t('reminders.health.testBody') };
  return showNow({ id: 'test', kind: 'announcement', at: now(), ...words }, { quiet: false });
}
