import type { TextKey } from '@waste/core/texts/translate';
import { ApiFailure, failureText } from '@/api/client';
import { showToast } from '@/device/toast';
import { currentT } from '@/store/language';

const TEXTS: Record<string, TextKey> = {
  'signed-out': 'account.expired.title',
  'wrong-code': 'account.wrongCode',
  'too-many-codes': 'account.tooManyCodes',
  'mail-failed': 'account.mailFailed',
  'sign-in-off': 'account.off.text',
};

export const accountFailureText = (error: unknown): TextKey =>
  error instanceof ApiFailure ? (TEXTS[error.code] ?? failureText(error)) : 'common.saveFailed';

export const showFailure = (error: unknown): void => showToast(currentT()(accountFailureText(error)));
