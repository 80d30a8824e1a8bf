import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { Platform } from 'react-native';
import { deletePhotoFile, savePhotoFile } from './photoFile';

/**
 * @typedef {{ uri: string, width: number, height: number }} LocalPhoto
 * @typedef {{ photos: LocalPhoto[] } | { failure: 'cameraDenied' | 'unreadable' }} PickResult
 *   `photos` is empty if the user cancelled.
 */

const IOS_DISMISSAL_MS = 600;
const SAVE_OPTIONS = { format: SaveFormat.JPEG, compress: 0.8 };

const PRESETS = {
  profile: { maxSide: 640, pickerOptions: { allowsEditing: true, aspect: [1, 1] } },
  message: { maxSide: 1600, pickerOptions: { allowsMultipleSelection: true, selectionLimit: 5 } },
};

/** Also converts HEIC, which the server cannot decode, to JPEG. */
async function shrinkPhoto(sourceUri, maxSide) {
  const context = ImageManipulator.manipulate(sourceUri);
  // The picker's dimensions can be 0 or ignore the EXIF orientation, so the decoded ones are used.
  const original = await context.renderAsync();
  const scale = Math.min(1, maxSide / Math.max(original.width, original.height));
  const width = Math.max(1, Math.round(original.width * scale));
  const height = Math.max(1, Math.round(original.height * scale));
  const resized = await context.resize({ width, height }).renderAsync();
  const uri = await savePhotoFile(resized, SAVE_OPTIONS);
  [context, original, resized].forEach((sharedObject) => sharedObject.release());
  return { uri, width, height };
}

/** iOS returns the assets while its picker is still sliding away. Closing a Modal then freezes the app. */
async function waitForPickerDismissal() {
  if (Platform.OS === 'ios') await new Promise((resolve) => setTimeout(resolve, IOS_DISMISSAL_MS));
}

/**
 * The library opens in the system's picker, which needs no permission.
 * @param {'library' | 'camera'} source
 * @param {keyof PRESETS} purpose
 * @returns {Promise<PickResult>}
 */
export async function pickPhotos(source, purpose) {
  const { maxSide, pickerOptions } = PRESETS[purpose];
  const isCamera = source === 'camera';
  if (isCamera && !(await ImagePicker.requestCameraPermissionsAsync()).granted) {
    return { failure: 'cameraDenied' };
  }
  const launchPicker = isCamera
    ? ImagePicker.launchCameraAsync
    : ImagePicker.launchImageLibraryAsync;
  const photos = [];
  try {
    const { assets } = await launchPicker({ mediaTypes: ['images'], ...pickerOptions });
    await waitForPickerDismissal();
    // One at a time: a decoded 50-megapixel photo takes 200 MB.
    for (const asset of assets ?? []) photos.push(await shrinkPhoto(asset.uri, maxSide));
    return { photos };
  } catch {
    // Each platform rejects with its own error for a corrupt, unsupported or cloud-only file.
    photos.forEach((photo) => deletePhotoFile(photo.uri));
    return { failure: 'unreadable' };
  }
}
