import { DOCUMENT_TYPES, isPhoto } from '@warranty-garage/domain';
import { getDocumentAsync } from 'expo-document-picker';
import * as ImagePicker from 'expo-image-picker';
import { Platform } from 'react-native';

import { t } from '@/i18n';

import type { ChosenFile } from './picked-file';

export type FileSource = 'camera' | 'photos' | 'files';

export interface PickOptions {
  photosOnly: boolean;
  /** The most files to take. Not every picker enforces it. */
  limit: number;
}

type Chooser = (options: PickOptions) => Promise<ChosenFile[] | 'denied'>;

export const chosenPhotos = ({ assets }: ImagePicker.ImagePickerResult, source: FileSource): ChosenFile[] =>
  (assets ?? []).map(({ uri, fileName, fileSize }) => ({
    uri,
    // Android names a new photo with a random id, which would become its title.
    name: source === 'camera' ? t.documents.sources.newPhoto : (fileName ?? ''),
    statedBytes: fileSize,
  }));

const CHOOSERS: Record<FileSource, Chooser> = {
  async camera() {
    if (!(await ImagePicker.requestCameraPermissionsAsync()).granted) return 'denied';
    try {
      return chosenPhotos(await ImagePicker.launchCameraAsync({ cameraType: ImagePicker.CameraType.back }), 'camera');
    } catch (error) {
      // On Android 9 and older, the camera goes on to ask for storage.
      if ((error as { code?: string }).code === 'ERR_USER_REJECTED_PERMISSIONS') return 'denied';
      throw error;
    }
  },
  async photos({ limit }) {
    // Android's photo picker needs no permission, and asking would need the storage ones that the app leaves out.
    if (Platform.OS === 'ios' && !(await ImagePicker.requestMediaLibraryPermissionsAsync()).granted) return 'denied';
    return chosenPhotos(
      await ImagePicker.launchImageLibraryAsync({ allowsMultipleSelection: limit > 1, selectionLimit: limit }),
      'photos',
    );
  },
  async files({ photosOnly, limit }) {
    // Some phones list a HEIC photo under its container's type.
    const type = [...DOCUMENT_TYPES, 'image/heif'].filter((each) => !photosOnly || isPhoto(each));
    const { assets } = await getDocumentAsync({ type, multiple: limit > 1, base64: false });
    return (assets ?? []).map(({ uri, name, size }) => ({ uri, name, statedBytes: size }));
  },
};

/**
 * Opens a system picker, asking for its permission first. Cancelling gives an empty list.
 * Call it straight from a tap, or a browser blocks the picker.
 */
export const chooseFiles = (source: FileSource, options: PickOptions) => CHOOSERS[source](options);
