import {useTranslation} from 'react-i18next';
import {Notice} from '../../components';
import {useAppNavigation} from '../../navigation/stack';
import {useActiveMembership} from '../../store/hooks';

/** Explains why nothing arrives while the active profile is not published, and shows nothing once it is. */
export function UnpublishedNotice() {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {providerId, reviewState} = useActiveMembership() ?? {};
  if (!providerId || !reviewState || reviewState === 'published') {
    return null;
  }
  return (
    <Notice
      tone="warning"
      icon="eye-off-outline"
      title={t(`common.reviewStates.${reviewState}`)}
      message={t('inbox.unpublished.message')}
      action={{
        label: t('inbox.unpublished.action'),
        onPress: () => navigation.navigate('Listing', {providerId}),
      }}
    />
  );
}
