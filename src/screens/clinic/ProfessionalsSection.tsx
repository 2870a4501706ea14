import {useTranslation} from 'react-i18next';
import type {TeamProfessional} from '../../api';
import {Card, ListRow, ProviderRow, SectionTitle, Text} from '../../components';
import {useCatalog} from '../../hooks/useCatalog';
import {useAppNavigation} from '../../navigation/stack';
import {useIsOnline} from '../../store/hooks';
import {joinDetails} from '../../utils/text';

interface ProfessionalsSectionProps {
  clinicId: string;
  professionals: TeamProfessional[];
}

export function ProfessionalsSection({
  clinicId,
  professionals,
}: ProfessionalsSectionProps) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const isOnline = useIsOnline();

  return (
    <>
      <SectionTitle>{t('clinic.team.professionals')}</SectionTitle>
      {professionals.length === 0 ? (
        <Text variant="small" color="secondary">
          {t('clinic.team.noProfessionals')}
        </Text>
      ) : (
        <Card list>
          {professionals.map(professional => (
            <ProfessionalRow key={professional.provider.id} {...professional} />
          ))}
        </Card>
      )}
      <Card list>
        <ListRow
          icon="account-search-outline"
          title={t('clinic.team.invite')}
          description={t('clinic.team.inviteHint')}
          disabled={!isOnline}
          onPress={() => navigation.navigate('InviteProfessional')}
        />
        <ListRow
          icon="account-plus-outline"
          title={t('clinic.team.create')}
          description={t('clinic.team.createHint')}
          disabled={!isOnline}
          onPress={() =>
            navigation.navigate('ListingEditor', {
              mode: 'createForClinic',
              clinicId,
            })
          }
        />
      </Card>
    </>
  );
}

function ProfessionalRow({provider, reviewState, hasOwner}: TeamProfessional) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {formatSpecialties} = useCatalog();
  const specialties = formatSpecialties(provider.specialtyIds);
  const status = joinDetails(
    !hasOwner && t('clinic.team.noAccount'),
    reviewState !== 'published' && t(`common.reviewStates.${reviewState}`),
  );
  return (
    <ProviderRow
      provider={provider}
      description={status ? `${specialties}\n${status}` : specialties}
      onPress={() =>
        navigation.navigate('ClinicProfessional', {providerId: provider.id})
      }
    />
  );
}
