import type { FileKind } from '@waste/core/api/imports';
import { create } from 'zustand';
import { onStoredElsewhere, readStored, removeStored, updateStored } from '@/device/storage';

const KEY = 'open-scan';

/** The one import job that this device can come back to. The server never learns its address. */
export interface OpenScan {
  id: string;
  addressId: string;
  kind: FileKind;
}

/** Undefined until the storage has answered. */
export const useOpenScan = create<OpenScan | null | undefined>(() => undefined);

export async function storeOpenScan(open: OpenScan | null): Promise<void> {
  await (open ? updateStored(KEY, () => JSON.stringify(open)) : removeStored(KEY));
  useOpenScan.setState(open, true);
}

async function load(): Promise<void> {
  const open = await readStored(KEY)
    .then((text) => JSON.parse(text ?? 'null') as OpenScan | null)
    .catch(() => null);
  useOpenScan.setState(open, true);
}

void load();
onStoredElsewhere(KEY, () => void load());
