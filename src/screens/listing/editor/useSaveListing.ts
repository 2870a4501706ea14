import {useTranslation} from 'react-i18next';
import {api, type Listing} from '../../../api';
import {showToast} from '../../../components';
import {useErrorMessage} from '../../../i18n/useErrorMessage';
import type {EditorTarget} from '../routes';
import {
  toProviderInput,
  type PhotoChoice,
  type ValidListingValues,
} from './listingForm';
import {useCreateClinicProfile, useCreateOwnProfile} from './useCreateProfile';

/** Returns the function that saves the profile, then its photo, and resolves to the provider's id. */
export function useSaveListing(target: EditorTarget) {
  const {t} = useTranslation();
  const getErrorMessage = useErrorMessage();
  const createOwnProfile = useCreateOwnProfile();
  const createClinicProfile = useCreateClinicProfile();
  const [updateProvider] = api.useUpdateProviderMutation();
  const [uploadPhoto] = api.useUploadPhotoFormMutation();
  const [deletePhoto] = api.useDeletePhotoMutation();

  async function savePhoto(id: string, photo: PhotoChoice, saved?: Listing) {
    if (photo.status === 'picked') {
      await uploadPhoto({id, form: photo.toFormData('photo')}).unwrap();
    } else if (photo.status === 'none' && saved?.provider.photoUrl) {
      await deletePhoto({id}).unwrap();
    }
  }

  return async (values: ValidListingValues) => {
    const providerInput = toProviderInput(values);
    if (target.mode === 'edit') {
      const id = target.providerId;
      const saved = await updateProvider({id, providerInput}).unwrap();
      await savePhoto(id, values.photo, saved);
      showToast(t('listing.editor.saved'));
      return id;
    }
    const id =
      target.mode === 'createForClinic'
        ? await createClinicProfile(target.clinicId, providerInput)
        : await createOwnProfile(providerInput);
    // The profile exists by now, so a failed upload must not lead to a second submit.
    await savePhoto(id, values.photo).catch(error =>
      showToast(
        t('listing.photo.uploadFailed', {reason: getErrorMessage(error)}),
        'warning',
      ),
    );
    return id;
  };
}
