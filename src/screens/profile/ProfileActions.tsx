import {useTranslation} from 'react-i18next';
import type {Provider} from '../../api';
import {IconButton} from '../../components';
import {useDevice} from '../../device';
import {useCatalog} from '../../hooks/useCatalog';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {
  providerSaved,
  providerUnsaved,
  selectSavedProvider,
} from '../../store/savedProvidersSlice';
import {reportError} from '../../utils/reportError';
import {formatPhone} from '../../utils/text';
import {useProviderSubtitle} from './useProviderSubtitle';

/** Save and Share, in the header. */
export function ProfileActions({provider}: {provider: Provider}) {
  const {t} = useTranslation();
  const device = useDevice();
  const dispatch = useAppDispatch();
  const {formatAddress} = useCatalog();
  const subtitle = useProviderSubtitle(provider);
  const isSaved = useAppSelector(
    state => selectSavedProvider(state, provider.id) !== undefined,
  );

  function shareProvider() {
    const lines = [
      provider.name,
      subtitle,
      formatAddress(provider),
      formatPhone(provider.phone),
      t('profile.sharedFrom'),
    ];
    device
      .share({title: provider.name, message: lines.join('\n')})
      .catch(error => reportError('share a listing', error));
  }

  return (
    <>
      <IconButton
        icon={isSaved ? 'heart' : 'heart-outline'}
        label={t(isSaved ? 'profile.unsave' : 'profile.save')}
        color="onPrimary"
        onPress={() =>
          dispatch(
            isSaved ? providerUnsaved(provider.id) : providerSaved(provider),
          )
        }
      />
      <IconButton
        icon="share-variant-outline"
        label={t('profile.share')}
        color="onPrimary"
        onPress={shareProvider}
      />
    </>
  );
}
