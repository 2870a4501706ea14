import {useTranslation} from 'react-i18next';
import {api} from '../../api';
import {
  Header,
  Notice,
  QueryContent,
  Screen,
  ScrollContent,
} from '../../components';
import type {ScreenProps} from '../../navigation/types';
import {ProfileContent} from '../profile/ProfileContent';
import {ListingSkeleton} from './ListingSkeleton';

export function ListingPreviewScreen({route}: ScreenProps<'ListingPreview'>) {
  const {t} = useTranslation();
  const query = api.useGetListingQuery({id: route.params.providerId});

  return (
    <Screen header={<Header title={t('listing.preview.title')} />}>
      <ScrollContent onRefresh={query.refetch}>
        <QueryContent query={query} skeleton={<ListingSkeleton />}>
          {({provider}) => (
            <>
              <Notice
                icon="eye-outline"
                message={t(
                  provider.status === 'published'
                    ? 'listing.preview.published'
                    : 'listing.preview.unpublished',
                )}
              />
              <ProfileContent provider={provider} />
            </>
          )}
        </QueryContent>
      </ScrollContent>
    </Screen>
  );
}
