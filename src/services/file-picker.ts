import { getDocumentAsync } from 'expo-document-picker';
import { launchImageLibraryAsync, UIImagePickerPreferredAssetRepresentationMode } from 'expo-image-picker';

const DEFAULT_MIME_TYPE = 'application/octet-stream';

export interface PickedFile {
  name: string;
  mimeType: string;
  /** Undefined when the file's provider does not report it. */
  sizeBytes: number | undefined;
  uri: string;
  /** Set only in a browser. */
  blob: Blob | undefined;
}

/** Resolves with null when the user cancels. */
export async function pickFile(): Promise<PickedFile | null> {
  const { assets } = await getDocumentAsync({ base64: false });
  const asset = assets?.[0];
  if (!asset) return null;
  const { name, mimeType, size, uri, file } = asset;
  return { name, mimeType: mimeType || DEFAULT_MIME_TYPE, sizeBytes: size, uri, blob: file };
}

/** Resolves with null when the user cancels. */
export async function pickImage(): Promise<PickedFile | null> {
  // The server cannot decode HEIC. iOS converts it to JPEG in Compatible mode, and Android when quality is below 1.
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: 'images',
    preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Compatible,
    quality: 0.9,
  });
  const asset = assets?.[0];
  if (!asset) return null;
  const { fileName, mimeType, fileSize, uri, file } = asset;
  return { name: fileName ?? 'image', mimeType: mimeType || DEFAULT_MIME_TYPE, sizeBytes: fileSize, uri, blob: file };
}
