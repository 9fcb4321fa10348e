import { yupResolver } from '@hookform/resolvers/yup';
import { calendarLinkSchema } from '@waste/core/address/forms';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { object } from 'yup';
import { useT } from '@/store/language';
import { Button } from '@/ui/Button';
import { FormText } from '@/ui/FormText';
import { Group } from '@/ui/Group';

export function LinkForm({ busy, onSubmit }: { busy: boolean; onSubmit: (url: string) => void }): ReactNode {
  const t = useT();
  const { control, handleSubmit } = useForm({
    resolver: yupResolver(object({ url: calendarLinkSchema })),
    defaultValues: { url: '' },
  });
  const submit = handleSubmit(({ url }) => onSubmit(url));
  return (
    <Group padded note={t('importing.linkNote')}>
      <FormText
        control={control}
        name="url"
        label={t('importing.linkField')}
        inputMode="url"
        autoCapitalize="none"
        autoFocus
        onSubmitEditing={() => void submit()}
      />
      <Button label={t('importing.fetchLink')} busy={busy} onPress={submit} />
    </Group>
  );
}
