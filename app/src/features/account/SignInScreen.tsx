import { useQuery } from '@tanstack/react-query';
import type { SignedIn, SignInOffer } from '@waste/core/api/account';
import { holdsAnothersData } from '@waste/core/sync/membership';
import { router } from 'expo-router';
import MailX from 'lucide-react-native/icons/mail-x';
import { useState, type ReactNode } from 'react';
import { callApi } from '@/api/client';
import { queries } from '@/api/queries';
import { showToast } from '@/device/toast';
import { shownIfFailed } from '@/store/edit';
import { useT } from '@/store/language';
import { useStore } from '@/store/store';
import { Message } from '@/ui/Message';
import { Screen } from '@/ui/Screen';
import { CodeStep } from './CodeStep';
import { EarlierDataStep } from './EarlierDataStep';
import { EmailStep } from './EmailStep';
import { newSecret } from './secret';
import { startSession, useSync } from './session';

export function SignInScreen(): ReactNode {
  const t = useT();
  const offer = useQuery({ queryKey: ['sign-in'], queryFn: () => callApi<SignInOffer>('sign-in') }, queries);
  const [attempt] = useState(newSecret);
  const [email, setEmail] = useState(useSync()?.email ?? '');
  const [isCodeSent, setCodeSent] = useState(false);
  const [undecided, setUndecided] = useState<SignedIn>();

  async function finish(signedIn: SignedIn, keepAddresses: boolean): Promise<void> {
    if (!(await shownIfFailed(startSession(signedIn, keepAddresses)))) return;
    showToast(t('account.signedIn', { email: signedIn.email }));
    if (router.canGoBack()) router.back();
    else router.replace('/');
  }

  const sendCode = (to: string): Promise<void> =>
    callApi('sign-in/code', { body: { email: to, attempt, language: t.language } });

  async function start(to: string): Promise<void> {
    await sendCode(to);
    setEmail(to);
    setCodeSent(true);
  }

  async function redeem(code: string): Promise<void> {
    const signedIn = await callApi<SignedIn>('sign-in', {
      body: { email, attempt, code, language: t.language },
    });
    if (holdsAnothersData(useStore.getState().state, signedIn)) setUndecided(signedIn);
    else await finish(signedIn, true);
  }

  if (offer.data?.delivery === 'off') {
    return (
      <Screen title={t('account.signIn')}>
        <Message icon={MailX} title={t('account.off.title')} text={t('account.off.text')} />
      </Screen>
    );
  }
  if (undecided)
    return <EarlierDataStep email={undecided.email} onChoose={(keep) => finish(undecided, keep)} />;
  if (!isCodeSent) return <EmailStep email={email} onSubmit={start} />;
  return (
    <CodeStep
      email={email}
      isOnConsole={offer.data?.delivery === 'console'}
      onSubmit={redeem}
      onResend={() => sendCode(email)}
      onChangeEmail={() => setCodeSent(false)}
    />
  );
}
