import { formatLocation } from '@waste/core/address/address-changes';
import { labelOf } from '@waste/core/address/household';
import type { ReactNode } from 'react';
import { useAddresses } from '@/store/addresses';
import { useT } from '@/store/language';
import { Button } from '@/ui/Button';
import { Group } from '@/ui/Group';
import { Question } from '@/ui/Message';
import { Row } from '@/ui/Row';
import { Screen } from '@/ui/Screen';

interface Props {
  email: string;
  onChoose: (keepAddresses: boolean) => unknown;
}

/** Someone else was signed in here before. Nothing is uploaded until this is answered. */
export function EarlierDataStep({ email, onChoose }: Props): ReactNode {
  const t = useT();
  const addresses = useAddresses();
  const choices = (
    <>
      <Button kind="tinted" label={t('account.earlier.keep')} onPress={() => onChoose(true)} />
      <Button kind="danger" label={t('account.earlier.remove')} onPress={() => onChoose(false)} />
    </>
  );
  return (
    <Screen title={t('account.signIn')} footer={choices}>
      <Question title={t('account.earlier.question')} text={t('account.earlier.text', { email })} />
      <Group note={t('account.earlier.note')}>
        {addresses.map((address) => (
          <Row
            key={address.id}
            title={labelOf(address)}
            detail={address.profile.location ? formatLocation(address.profile.location) : undefined}
          />
        ))}
      </Group>
    </Screen>
  );
}
