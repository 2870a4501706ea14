import {
  openCamera,
  openPicker,
  type Image,
  type Options,
} from 'react-native-image-crop-picker';
import type {ImagePickerService, PickedImage} from '../types';

declare global {
  interface FormData {
    /** React Native uploads the file at `uri`; the DOM's types lack this overload. */
    append(name: string, file: {uri: string; type: string; name: string}): void;
  }
}

const options = {
  mediaType: 'photo',
  cropping: true,
  cropperCircleOverlay: true,
  width: 1024,
  height: 1024,
  compressImageQuality: 0.9,
  // The server does not decode HEIC.
  forceJpg: true,
} satisfies Options;

function toPickedImage({path, mime}: Image): PickedImage {
  const uri = path.startsWith('/') ? `file://${path}` : path;
  return {
    uri,
    toFormData(fieldName) {
      const formData = new FormData();
      formData.append(fieldName, {uri, type: mime, name: 'photo'});
      return formData;
    },
  };
}

export const imagePicker: ImagePickerService = {
  async pickImage(source) {
    const open = source === 'camera' ? openCamera : openPicker;
    try {
      return {status: 'picked', image: toPickedImage(await open(options))};
    } catch (error) {
      switch (error instanceof Error && 'code' in error && error.code) {
        case 'E_PICKER_CANCELLED':
          return {status: 'cancelled'};
        case 'E_NO_LIBRARY_PERMISSION':
        case 'E_NO_CAMERA_PERMISSION':
          return {status: 'denied'};
        default:
          throw error;
      }
    }
  },
};
