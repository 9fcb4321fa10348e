import { fileAt, type LocalFile } from '@/device/files';

/** What a picker or the image converter has left at `uri`. */
export const openLocalFile = async (uri: string): Promise<LocalFile> => fileAt(uri);
