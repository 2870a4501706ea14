import {useTranslation} from 'react-i18next';
import {api} from '../../api';
import {flattenPages} from '../../api/pages';
import {
  CardListSkeleton,
  EmptyState,
  Header,
  PagedList,
  Screen,
} from '../../components';
import {InvitationCard} from './InvitationCard';

export function InvitationsScreen() {
  const {t} = useTranslation();
  const query = api.useInvitationPagesInfiniteQuery();

  return (
    <Screen header={<Header title={t('clinic.invitations.title')} />}>
      <PagedList
        query={query}
        items={flattenPages(query.currentData)}
        skeleton={<CardListSkeleton count={2} />}
        empty={
          <EmptyState
            icon="email-open-outline"
            title={t('clinic.invitations.emptyTitle')}
            hint={t('clinic.invitations.emptyHint')}
          />
        }
        renderItem={({item}) => <InvitationCard invitation={item} />}
      />
    </Screen>
  );
}
