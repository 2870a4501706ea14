import {useTranslation} from 'react-i18next';
import {api} from '../../api';
import {
  Card,
  CardListSkeleton,
  Header,
  ProviderRow,
  QueryContent,
  Screen,
  ScrollContent,
} from '../../components';
import type {ScreenProps} from '../../navigation/types';
import {RequestActions} from './ActionRows';
import {PhoneRow} from './PhoneRow';
import {Quote} from './Quote';
import {RequestSummary} from './RequestSummary';
import {useAppointmentActions} from './useAppointmentActions';

export function StaffRequestDetailScreen({
  route,
}: ScreenProps<'StaffRequestDetail'>) {
  const {t} = useTranslation();
  const query = api.useGetRequestQuery({id: route.params.requestId});
  const {actions, modals} = useAppointmentActions();

  return (
    <Screen header={<Header title={t('inbox.detail.requestTitle')} />}>
      <ScrollContent onRefresh={query.refetch}>
        <QueryContent query={query} skeleton={<CardListSkeleton count={2} />}>
          {request => (
            <>
              <Card>
                <RequestSummary request={request} />
                <Quote
                  label={t('inbox.noteToPatient')}
                  text={request.providerNote}
                />
                <RequestActions request={request} actions={actions} />
              </Card>
              <Card list>
                <PhoneRow phone={request.contactPhone} />
                <ProviderRow provider={request.provider} />
              </Card>
            </>
          )}
        </QueryContent>
      </ScrollContent>
      {modals}
    </Screen>
  );
}
