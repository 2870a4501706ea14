import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {api, type Listing, type ProviderInput} from '../../../api';
import {showToast} from '../../../components';
import {useErrorMessage} from '../../../i18n/useErrorMessage';
import {useAppDispatch, useAppSelector} from '../../../store/hooks';
import {
  membershipAdded,
  membershipSelected,
  selectMemberships,
} from '../../../store/sessionSlice';
import type {EditorTarget} from '../routes';
import {
  toProviderInput,
  type PhotoChoice,
  type ValidListingValues,
} from './listingForm';

/** Returns the function that adds a profile to the account, switches to it and resolves to its id. */
function useCreateOwnProfile() {
  const dispatch = useAppDispatch();
  const [createProvider] = api.useCreateProviderMutation();
  const [updateProvider] = api.useUpdateProviderMutation();
  const [loadAccount] = api.useLazyGetAccountQuery();
  const [earlierMemberships] = useState(useAppSelector(selectMemberships));
  const isRetry = useRef(false);

  async function findNewMembership() {
    const {memberships} = await loadAccount().unwrap();
    return memberships.find(
      ({id, reviewState}) =>
        reviewState === 'inReview' &&
        !earlierMemberships.some(earlier => earlier.id === id),
    );
  }

  return async (providerInput: ProviderInput) => {
    // An attempt whose response was lost has already created the profile.
    const existing = isRetry.current ? await findNewMembership() : undefined;
    isRetry.current = true;
    if (existing?.providerId) {
      dispatch(membershipSelected(existing.id));
      await updateProvider({id: existing.providerId, providerInput}).unwrap();
      return existing.providerId;
    }
    const created = await createProvider({providerInput}).unwrap();
    dispatch(membershipAdded(created.membership));
    dispatch(membershipSelected(created.membership.id));
    return created.provider.id;
  };
}

/** Returns the function that saves the profile, then its photo, and resolves to the provider's id. */
export function useSaveListing(target: EditorTarget) {
  const {t} = useTranslation();
  const getErrorMessage = useErrorMessage();
  const createOwnProfile = useCreateOwnProfile();
  const [createForClinic] = api.useCreateClinicProfessionalMutation();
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

  async function createProfile(providerInput: ProviderInput) {
    if (target.mode !== 'createForClinic') {
      return createOwnProfile(providerInput);
    }
    const id = target.clinicId;
    return (await createForClinic({id, providerInput}).unwrap()).provider.id;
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
    const id = await createProfile(providerInput);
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
