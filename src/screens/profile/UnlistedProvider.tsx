import {useTranslation} from 'react-i18next';
import {EmptyState, Header, Screen, ScrollContent} from '../../components';
import {useAppNavigation} from '../../navigation/stack';
import {useAppDispatch} from '../../store/hooks';
import {providerUnsaved} from '../../store/savedProvidersSlice';

/** Replaces a profile that is no longer published. Its action also removes the saved copy. */
export function UnlistedProvider({providerId}: {providerId: string}) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();

  function returnToSearch() {
    dispatch(providerUnsaved(providerId));
    navigation.popTo('Tabs', {screen: 'Search'});
  }

  return (
    <Screen header={<Header />}>
      <ScrollContent>
        <EmptyState
          icon="account-off-outline"
          title={t('profile.unlisted.title')}
          hint={t('profile.unlisted.hint')}
          action={{
            label: t('profile.unlisted.action'),
            onPress: returnToSearch,
          }}
        />
      </ScrollContent>
    </Screen>
  );
}
