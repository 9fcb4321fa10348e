import { yupResolver } from '@hookform/resolvers/yup';
import { emailSchema } from '@waste/core/api/account';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { object } from 'yup';
import { useT } from '@/store/language';
import { useOnline } from '@/store/online';
import { OfflineBanner } from '@/ui/Banner';
import { Button } from '@/ui/Button';
import { FormText } from '@/ui/FormText';
import { Question } from '@/ui/Message';
import { Screen } from '@/ui/Screen';
import { Text } from '@/ui/Text';
import { accountFailureText } from './failures';

const resolver = yupResolver(object({ email: emailSchema }));

interface Props {
  email: string;
  onSubmit: (email: string) => Promise<void>;
}

export function EmailStep({ email, onSubmit }: Props): ReactNode {
  const t = useT();
  const online = useOnline();
  const { control, handleSubmit, setError, formState } = useForm({ resolver, defaultValues: { email } });
  const submit = handleSubmit((values) =>
    onSubmit(values.email).catch((error: unknown) =>
      setError('email', { message: accountFailureText(error) }),
    ),
  );
  const send = (
    <Button label={t('account.sendCode')} onPress={submit} busy={formState.isSubmitting} disabled={!online} />
  );
  return (
    <Screen title={t('account.signIn')} footer={send}>
      <Question title={t('account.emailQuestion')} text={t('account.emailText')} />
      {!online && <OfflineBanner />}
      <FormText
        control={control}
        name="email"
        label={t('account.email')}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        enterKeyHint="send"
        autoFocus
        onSubmitEditing={() => !formState.isSubmitting && void submit()}
      />
      <Text variant="small" colour="muted">
        {t('account.whatIsStored')}
      </Text>
    </Screen>
  );
}
