import { wasteItemsSchema, type WasteItem, type WasteItems } from '@waste/core/api/waste-items';
import { CATALOGUE } from '@waste/core/sorting/catalogue/all';
import { useEffect, useState } from 'react';
import { serverUrl } from '@/api/client';
import { readStored, updateStored } from '@/device/storage';
import { useOnline } from '@/store/online';

/** Only a validated download is kept. Change the key when the form of an item changes. */
const KEY = 'waste-items-1';

const readKept = async (): Promise<WasteItems | null> => JSON.parse((await readStored(KEY)) ?? 'null');

async function downloadNewer(kept: WasteItems | null): Promise<WasteItems | null> {
  const response = await fetch(`${serverUrl()}/api/waste-items`, {
    headers: kept ? { 'if-none-match': `"${kept.version}"` } : {},
  });
  return response.ok ? wasteItemsSchema.validate(await response.json(), { strict: true }) : null;
}

async function loadLatest(online: boolean, show: (items: WasteItem[]) => void): Promise<void> {
  const kept = await readKept().catch(() => null);
  if (kept) show(kept.items);
  const newer = online && (await downloadNewer(kept));
  if (!newer) return;
  show(newer.items);
  await updateStored(KEY, () => JSON.stringify(newer));
}

/** The bundled catalogue at once, then the server's if one is kept or can be had. */
export function useCatalogue(): WasteItem[] {
  const [items, setItems] = useState(CATALOGUE);
  const online = useOnline();
  useEffect(() => {
    // Whatever fails, the resident still has a whole catalogue, and the next start tries again.
    loadLatest(online, setItems).catch(() => undefined);
  }, [online]);
  return items;
}
