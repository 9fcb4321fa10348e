import { labelOf } from '@waste/core/address/household';
import type { FeedOptions } from '@waste/core/api/feed';
import type { ReactNode } from 'react';
import { useAddresses } from '@/store/addresses';
import { useT } from '@/store/language';
import { Banner } from '@/ui/Banner';
import { ChoiceRow } from '@/ui/ChoiceRow';
import { Group } from '@/ui/Group';

interface Props {
  options: FeedOptions;
  disabled: boolean;
  onChange: (options: FeedOptions) => void;
}

export function FeedChoices({ options, disabled, onChange }: Props): ReactNode {
  const t = useT();
  const addresses = useAddresses();
  const { addressIds, alarm } = options;
  const choose = (ids: string[] | null): void => onChange({ alarm, addressIds: ids });
  const isEmpty = !addresses.some(({ id }) => addressIds?.includes(id) ?? true);
  return (
    <>
      {isEmpty && <Banner tone="warning" title={t('feed.empty.title')} text={t('feed.empty.text')} />}
      <Group title={t('feed.addresses')}>
        <ChoiceRow
          kind="switch"
          title={t('feed.allAddresses')}
          detail={t('feed.allAddressesDetail')}
          checked={!addressIds}
          disabled={disabled}
          onChange={(all) => choose(all ? null : addresses.map(({ id }) => id))}
        />
        {addressIds &&
          addresses.map((address) => (
            <ChoiceRow
              key={address.id}
              kind="checkbox"
              title={labelOf(address)}
              checked={addressIds.includes(address.id)}
              disabled={disabled}
              onChange={(checked) =>
                choose(checked ? [...addressIds, address.id] : addressIds.filter((id) => id !== address.id))
              }
            />
          ))}
      </Group>
      <Group note={t('feed.alarmNote')}>
        <ChoiceRow
          kind="switch"
          title={t('feed.alarm')}
          detail={t('feed.alarmDetail')}
          checked={alarm}
          disabled={disabled}
          onChange={(on) => onChange({ addressIds, alarm: on })}
        />
      </Group>
    </>
  );
}
