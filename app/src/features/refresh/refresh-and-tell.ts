import type { Address } from '@waste/core/address/records';
import { showToast } from '@/device/toast';
import { currentT } from '@/store/language';
import { useOnline } from '@/store/online';
import { refreshAddress } from './refresh';

/** A refresh that the resident asked for, and so gets an answer to. */
export async function refreshAndTell(address: Address): Promise<void> {
  const t = currentT();
  if (!useOnline.getState()) return showToast(t('common.offline'));
  showToast(t((await refreshAddress(address)) ? 'addresses.refreshed' : 'addresses.refreshFailed'));
}
