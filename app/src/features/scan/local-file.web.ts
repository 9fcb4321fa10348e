import type { LocalFile } from '@/device/files';

export async function openLocalFile(uri: string): Promise<LocalFile> {
  // The address comes from a link's parameter too, and must not lead out of the page.
  if (!uri.startsWith('blob:')) throw new Error('A web page can open only files that were picked in it.');
  const blob = await (await fetch(uri)).blob();
  return { size: blob.size, bytes: async () => new Uint8Array(await blob.arrayBuffer()) };
}
