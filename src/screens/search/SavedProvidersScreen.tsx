import {useTranslation} from 'react-i18next';
import type {ProviderCard} from '../../api';
import {EmptyState, Header, Screen, ScrollContent} from '../../components';
import type {ScreenProps} from '../../navigation/types';
import {useAppSelector} from '../../store/hooks';
import {selectSavedProviders} from '../../store/savedProvidersSlice';
import {ResultCard} from './ResultCard';

export function SavedProvidersScreen({
  navigation,
}: ScreenProps<'SavedProviders'>) {
  const {t} = useTranslation();
  const providers = useAppSelector(selectSavedProviders);
  const openProfile = ({id}: ProviderCard) =>
    navigation.navigate('Profile', {providerId: id});

  return (
    <Screen header={<Header title={t('search.saved.title')} />}>
      <ScrollContent>
        {providers.map(provider => (
          <ResultCard
            key={provider.id}
            provider={provider}
            isStored
            onPress={openProfile}
          />
        ))}
        {providers.length === 0 && (
          <EmptyState
            icon="heart-outline"
            title={t('search.saved.emptyTitle')}
            hint={t('search.saved.emptyHint')}
            action={{
              label: t('search.saved.findDoctor'),
              onPress: () => navigation.popTo('Tabs', {screen: 'Search'}),
            }}
          />
        )}
      </ScrollContent>
    </Screen>
  );
}
