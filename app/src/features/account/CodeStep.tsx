import { yupResolver } from '@hookform/resolvers/yup';
import { CODE_DIGITS, CODE_MINUTES, codeSchema } from '@waste/core/api/account';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { object } from 'yup';
import { showToast } from '@/device/toast';
import { useT } from '@/store/language';
import { useOnline } from '@/store/online';
import { Banner, OfflineBanner } from '@/ui/Banner';
import { Button } from '@/ui/Button';
import { FormText } from '@/ui/FormText';
import { Group } from '@/ui/Group';
import { Question } from '@/ui/Message';
import { Row } from '@/ui/Row';
import { Screen } from '@/ui/Screen';
import { accountFailureText, showFailure } from './failures';

const resolver = yupResolver(object({ code: codeSchema }));

interface Props {
  email: string;
  isOnConsole: boolean;
  onSubmit: (code: string) => Promise<void>;
  onResend: () => Promise<void>;
  onChangeEmail: () => void;
}

export function CodeStep({ email, isOnConsole, onSubmit, onResend, onChangeEmail }: Props): ReactNode {
  const t = useT();
  const online = useOnline();
  const { control, handleSubmit, setError, formState } = useForm({ resolver, defaultValues: { code: '' } });
  const submit = handleSubmit(({ code }) =>
    onSubmit(code).catch((error: unknown) => setError('code', { message: accountFailureText(error) })),
  );
  const resend = (): Promise<void> => onResend().then(() => showToast(t('account.codeResent')), showFailure);
  const signIn = (
    <Button label={t('account.signIn')} onPress={submit} busy={formState.isSubmitting} disabled={!online} />
  );
  return (
    <Screen title={t('account.signIn')} footer={signIn}>
      <Question
        title={t('account.codeQuestion')}
        text={t('account.codeText', { email, digits: CODE_DIGITS, minutes: CODE_MINUTES })}
      />
      {!online && <OfflineBanner />}
      {isOnConsole && <Banner title={t('account.onConsole.title')} text={t('account.onConsole.text')} />}
      <FormText
        control={control}
        name="code"
        label={t('account.code')}
        inputMode="numeric"
        autoComplete="one-time-code"
        enterKeyHint="done"
        autoFocus
        onSubmitEditing={() => !formState.isSubmitting && void submit()}
      />
      <Group>
        <Row tone="accent" title={t('account.resend')} disabled={!online} onPress={resend} />
        <Row tone="accent" title={t('account.changeEmail')} onPress={onChangeEmail} />
      </Group>
    </Screen>
  );
}
