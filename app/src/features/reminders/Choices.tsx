import { reminderOf } from '@waste/core/address/household';
import type { Address, Channel } from '@waste/core/address/records';
import { scheduleOf } from '@waste/core/schedule/schedule';
import { reminderEmail } from '@waste/core/sync/state';
import { router } from 'expo-router';
import Mail from 'lucide-react-native/icons/mail';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { EmailChannelNote } from '@/features/account/EmailChannelNote';
import { useT } from '@/store/language';
import { useStore } from '@/store/store';
import { Banner } from '@/ui/Banner';
import { BinBadge } from '@/ui/BinBadge';
import { ChoiceRow } from '@/ui/ChoiceRow';
import { Group } from '@/ui/Group';
import { askToRing } from './phone';
import { saveReminder } from './setting';

const CHANNELS = [
  { channel: 'push', icon: Smartphone },
  { channel: 'email', icon: Mail },
] as const;

function withOrWithout<T>(list: T[], value: T, wanted: boolean): T[] {
  const others = list.filter((other) => other !== value);
  return wanted ? [...others, value] : others;
}

async function setChannel(address: Address, channel: Channel, on: boolean): Promise<void> {
  if (on && channel === 'push') await askToRing();
  await saveReminder(address.id, (setting) => {
    const channels = withOrWithout(setting.channels, channel, on);
    // With no channel left the switch would say "on" while nothing comes.
    return channels.length > 0 ? { channels } : { enabled: false };
  });
}

export function WebNote({ address }: { address: Address }): ReactNode {
  const t = useT();
  const isSignedIn = useStore(({ state }) => reminderEmail(state.sync) !== null);
  if (Platform.OS !== 'web' || (isSignedIn && reminderOf(address).channels.includes('email'))) return null;

  async function chooseEmail(): Promise<void> {
    await setChannel(address, 'email', true);
    if (!isSignedIn) router.push('/sign-in');
  }

  return (
    <Banner
      tone="warning"
      title={t('reminders.web.title')}
      text={t('reminders.web.text')}
      actions={[
        { label: t('reminders.web.email'), onPress: chooseEmail },
        { label: t('reminders.web.feed'), onPress: () => router.push('/feed') },
      ]}
    />
  );
}

export function ChannelChoice({ address }: { address: Address }): ReactNode {
  const t = useT();
  const { channels } = reminderOf(address);
  return (
    <>
      <Group title={t('reminders.how')}>
        {CHANNELS.map(({ channel, icon }) => (
          <ChoiceRow
            key={channel}
            kind="checkbox"
            icon={icon}
            title={t(`reminders.${channel}`)}
            checked={channels.includes(channel)}
            onChange={(on) => setChannel(address, channel, on)}
          />
        ))}
      </Group>
      {channels.includes('email') && <EmailChannelNote />}
    </>
  );
}

export function BinChoice({ address }: { address: Address }): ReactNode {
  const t = useT();
  const bins = scheduleOf(address).bins.filter(({ used }) => used);
  if (bins.length === 0) return null;
  return (
    <Group title={t('reminders.bins')}>
      {bins.map((bin) => (
        <ChoiceRow
          key={bin.key}
          kind="checkbox"
          leading={<BinBadge bin={bin} size={32} />}
          title={bin.name}
          checked={!reminderOf(address).mutedBins.includes(bin.key)}
          onChange={(rings) =>
            saveReminder(address.id, ({ mutedBins }) => ({
              mutedBins: withOrWithout(mutedBins, bin.key, !rings),
            }))
          }
        />
      ))}
    </Group>
  );
}
