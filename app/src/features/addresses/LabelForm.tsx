import { yupResolver } from '@hookform/resolvers/yup';
import { otherLabels, setProfile } from '@waste/core/address/address-changes';
import { labelSchema } from '@waste/core/address/forms';
import { labelOf } from '@waste/core/address/household';
import type { Address } from '@waste/core/address/records';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { object } from 'yup';
import { useHousehold } from '@/store/addresses';
import { edit } from '@/store/edit';
import { useT } from '@/store/language';
import { Button } from '@/ui/Button';
import { FormText } from '@/ui/FormText';
import { Question } from '@/ui/Message';
import { Screen } from '@/ui/Screen';

interface Props {
  address: Address;
  title: string;
  submitLabel: string;
  onSaved: () => void;
}

export function LabelForm({ address, title, submitLabel, onSaved }: Props): ReactNode {
  const t = useT();
  const schema = object({ label: labelSchema(otherLabels(useHousehold(), address.id)) });
  const { control, handleSubmit } = useForm({
    resolver: yupResolver(schema),
    defaultValues: { label: labelOf(address) },
  });
  const save = handleSubmit(
    async ({ label }) => (await edit([setProfile(address.id, 'label', label)])) && onSaved(),
  );
  return (
    <Screen title={title} footer={<Button label={submitLabel} onPress={save} />}>
      <Question title={t('setUp.labelQuestion')} />
      <FormText
        control={control}
        name="label"
        label={t('addresses.label')}
        selectTextOnFocus
        returnKeyType="done"
        onSubmitEditing={() => void save()}
      />
    </Screen>
  );
}
