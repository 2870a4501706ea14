import {useTranslation} from 'react-i18next';
import {Header, QueryContent, Screen, ScrollContent} from '../../components';
import {ManagersSection} from './ManagersSection';
import {ProfessionalsSection} from './ProfessionalsSection';
import {RowsSkeleton} from './RowsSkeleton';
import {SentInvitationsSection} from './SentInvitationsSection';
import {useClinicTeam} from './useClinicTeam';

export function ClinicTeamScreen() {
  const {t} = useTranslation();
  const {clinicId, query} = useClinicTeam();

  return (
    <Screen header={<Header title={t('clinic.team.title')} />}>
      {clinicId && (
        <ScrollContent onRefresh={query.refetch}>
          <QueryContent query={query} skeleton={<RowsSkeleton />}>
            {({professionals, invitations, managers}) => (
              <>
                <ProfessionalsSection
                  clinicId={clinicId}
                  professionals={professionals}
                />
                <SentInvitationsSection invitations={invitations} />
                <ManagersSection clinicId={clinicId} managers={managers} />
              </>
            )}
          </QueryContent>
        </ScrollContent>
      )}
    </Screen>
  );
}
