import { setProfile } from '@waste/core/address/address-changes';
import type { Address } from '@waste/core/address/records';
import { STATES } from '@waste/core/holidays/states';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { edit } from '@/store/edit';
import { useT } from '@/store/language';
import { ChoiceRow } from '@/ui/ChoiceRow';
import { Group } from '@/ui/Group';
import { Question } from '@/ui/Message';
import { Screen } from '@/ui/Screen';

export function StateScreen({
  address: { id, profile },
  onSaved = router.back,
}: {
  address: Address;
  onSaved?: () => void;
}): ReactNode {
  const t = useT();
  const { location } = profile;
  return (
    <Screen title={t('addresses.state')}>
      <Question title={t('addresses.stateQuestion')} text={t('addresses.stateNote')} />
      <Group>
        {STATES.map((state) => (
          <ChoiceRow
            key={state}
            kind="radio"
            title={t(`states.${state}`)}
            checked={state === location?.state}
            onChange={async () =>
              location && (await edit([setProfile(id, 'location', { ...location, state })])) && onSaved()
            }
          />
        ))}
      </Group>
    </Screen>
  );
}
