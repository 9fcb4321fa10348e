import { formatLocation, setProfile } from '@waste/core/address/address-changes';
import { changesToCopy, labelOf, reminderOf } from '@waste/core/address/household';
import type { Address } from '@waste/core/address/records';
import { randomUUID } from 'expo-crypto';
import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Map from 'lucide-react-native/icons/map';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { edit, offerUndo, setPreferences } from '@/store/edit';
import { useT } from '@/store/language';
import { Button } from '@/ui/Button';
import { Group } from '@/ui/Group';
import { Row } from '@/ui/Row';
import { Screen } from '@/ui/Screen';
import { goHome } from '@/ui/WithAddress';
import { OwnDatesGroup } from './OwnDatesGroup';
import { SourcesGroup } from './SourcesGroup';

export function AddressScreen({ address }: { address: Address }): ReactNode {
  const t = useT();
  const { id, profile } = address;
  const label = labelOf(address);
  const reminder = reminderOf(address);
  const state = profile.location?.state;
  const open = (screen: string) => () => router.push(`/address/${id}/${screen}`);

  async function remove(): Promise<void> {
    router.back();
    if (!(await edit([setProfile(id, 'deleted', true)]))) return;
    // A deletion is final on every device, so undo brings back a copy.
    offerUndo(t('addresses.deleted', { label }), changesToCopy(address, randomUUID()));
  }

  return (
    <Screen title={label}>
      <Group title={profile.location ? formatLocation(profile.location) : undefined}>
        <Row
          icon={CalendarDays}
          title={t('addresses.setActive')}
          onPress={async () => (await setPreferences({ activeId: id })) && goHome()}
        />
        <Row
          icon={Bell}
          title={t('addresses.reminders')}
          value={reminder.enabled ? reminder.time : t('addresses.off')}
          onPress={open('reminders')}
        />
        <Row icon={Trash} title={t('bins.title')} onPress={open('bins')} />
        <Row icon={Pencil} title={t('addresses.rename')} onPress={open('rename')} />
        <Row
          icon={Map}
          title={t('addresses.state')}
          value={state ? t(`states.${state}`) : t('addresses.noState')}
          onPress={open('state')}
        />
      </Group>
      <SourcesGroup address={address} />
      <OwnDatesGroup address={address} />
      <Button kind="danger" label={t('addresses.delete')} onPress={remove} />
    </Screen>
  );
}
