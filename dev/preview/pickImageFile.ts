import type {ImagePickerResult} from '../../src/device/types';

/** Opens the browser's file chooser in place of the photo library. */
export function pickImageFile(): Promise<ImagePickerResult> {
  const input = document.createElement('input');
  input.type = 'file';
  input.accept = 'image/*';

  return new Promise(resolve => {
    input.oncancel = () => resolve({status: 'cancelled'});
    input.onchange = () => {
      const file = input.files?.[0];
      if (!file) {
        resolve({status: 'cancelled'});
        return;
      }
      resolve({
        status: 'picked',
        image: {
          uri: URL.createObjectURL(file),
          toFormData(fieldName) {
            const formData = new FormData();
            formData.append(fieldName, file);
            return formData;
          },
        },
      });
    };
    input.click();
  });
}
