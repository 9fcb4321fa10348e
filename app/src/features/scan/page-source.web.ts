import type { PageSource } from './page-source';

/** A browser's image element cannot send the device's key. */
export async function loadPage(uri: string, headers: Record<string, string>): Promise<PageSource> {
  const blob = await (await fetch(uri, { headers })).blob();
  const bitmap = await createImageBitmap(blob);
  const { width, height } = bitmap;
  bitmap.close();
  return { uri: URL.createObjectURL(blob), width, height };
}
