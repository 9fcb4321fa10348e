import { Image, type ImageURISource } from 'react-native';

export type PageSource = ImageURISource & { width: number; height: number };

export async function loadPage(uri: string, headers: Record<string, string>): Promise<PageSource> {
  return { uri, headers, ...(await Image.getSizeWithHeaders(uri, headers)) };
}
