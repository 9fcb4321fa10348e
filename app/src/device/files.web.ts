import { getDocumentAsync } from 'expo-document-picker';
import type { LocalFile } from './files';

export function fileAt(_uri: string): LocalFile {
  throw new Error('A web page cannot open a file by its path.');
}

export async function pickFile(): Promise<LocalFile | null> {
  const file = (await getDocumentAsync({ base64: false })).assets?.[0]?.file;
  return file ? { size: file.size, bytes: async () => new Uint8Array(await file.arrayBuffer()) } : null;
}

export async function saveFile(name: string, mimeType: string, text: string): Promise<void> {
  const href = URL.createObjectURL(new Blob([text], { type: mimeType }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
}

/** expo-print would print the app's own page here, so the sheet gets a frame. */
export async function printPage(html: string): Promise<void> {
  document.querySelector('#print-frame')?.remove();
  const frame = Object.assign(document.createElement('iframe'), {
    id: 'print-frame',
    srcdoc: html,
    hidden: true,
  });
  frame.onload = () => frame.contentWindow?.print();
  document.body.append(frame);
}
