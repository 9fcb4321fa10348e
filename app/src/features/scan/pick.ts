import { MOST_FILE_BYTES } from '@waste/core/api/imports';
import { getDocumentAsync } from 'expo-document-picker';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  CameraType,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  type ImagePickerAsset,
  type ImagePickerResult,
} from 'expo-image-picker';
import { ScanFailure } from './faults';
import { openLocalFile } from './local-file';

export interface PickedFile {
  uri: string;
  name?: string;
  bytes: Uint8Array;
}

/** A 12-megapixel photo keeps its size. More does not help the reader. */
const LONGEST_SIDE = 4096;

export async function fileFrom(uri: string, name?: string): Promise<PickedFile> {
  const file = await openLocalFile(uri);
  if (file.size > MOST_FILE_BYTES) throw new ScanFailure('too-large');
  if (file.size === 0) throw new ScanFailure('empty');
  return { uri, name, bytes: await file.bytes() };
}

/** Drawing it anew turns HEIC into what the server reads, and drops where and when the photo was taken. */
async function redrawn({ uri, mimeType }: ImagePickerAsset): Promise<PickedFile> {
  const context = ImageManipulator.manipulate(uri, { maxWidth: LONGEST_SIDE, maxHeight: LONGEST_SIDE });
  const image = await context.renderAsync();
  const save = async (format: SaveFormat): Promise<PickedFile> =>
    fileFrom((await image.saveAsync({ format, compress: 0.92 })).uri);
  try {
    // As a JPEG, a PNG's small print would blur and its clear ground turn black.
    if (mimeType === 'image/png') return await save(SaveFormat.PNG).catch(() => save(SaveFormat.JPEG));
    return await save(SaveFormat.JPEG);
  } finally {
    image.release();
    context.release();
  }
}

async function photosOf({ assets }: ImagePickerResult, most: number): Promise<PickedFile[]> {
  const photos: PickedFile[] = [];
  // One at a time, since each takes 50 MB while it is drawn.
  for (const asset of assets?.slice(0, most) ?? []) photos.push(await redrawn(asset));
  return photos;
}

export async function takePhoto(): Promise<PickedFile[]> {
  if (!(await requestCameraPermissionsAsync()).granted) throw new ScanFailure('no-camera');
  return photosOf(await launchCameraAsync({ cameraType: CameraType.back, quality: 1 }), 1);
}

export const choosePhotos = async (most: number): Promise<PickedFile[]> =>
  photosOf(
    await launchImageLibraryAsync({
      allowsMultipleSelection: true,
      orderedSelection: true,
      selectionLimit: most,
      quality: 1,
    }),
    most,
  );

export async function choosePdf(): Promise<PickedFile[]> {
  const pdf = (await getDocumentAsync({ type: 'application/pdf', base64: false })).assets?.[0];
  return pdf ? [await fileFrom(pdf.uri, pdf.name)] : [];
}
