import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { printAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

/** Tells its size first, so that a huge file is refused without being read. */
export interface LocalFile {
  size: number;
  bytes: () => Promise<Uint8Array>;
}

export const fileAt = (uri: string): LocalFile => new File(uri);

/** Any type: mail programs and browsers save calendar files under many. */
export async function pickFile(): Promise<LocalFile | null> {
  const uri = (await getDocumentAsync()).assets?.[0]?.uri;
  return uri ? fileAt(uri) : null;
}

/** Hands a text file to the resident: the share sheet on a phone, a download on the web. */
export async function saveFile(name: string, mimeType: string, text: string): Promise<void> {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  await file.write(text);
  await shareAsync(file.uri, { mimeType });
}

export const printPage = (html: string): Promise<void> => printAsync({ html });
