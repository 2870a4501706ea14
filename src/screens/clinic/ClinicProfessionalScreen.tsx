import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {TeamProfessional} from '../../api';
import {
  Badge,
  Card,
  EmptyState,
  Header,
  ListRow,
  ProviderAvatar,
  QueryContent,
  ReviewStateBadge,
  Screen,
  ScrollContent,
  SectionTitle,
  Text,
} from '../../components';
import {useCatalog} from '../../hooks/useCatalog';
import {useAppNavigation} from '../../navigation/stack';
import type {ScreenProps} from '../../navigation/types';
import {useIsOnline} from '../../store/hooks';
import {spacing} from '../../theme';
import {EmailInvitationSheet} from './EmailInvitationSheet';
import {RowsSkeleton} from './RowsSkeleton';
import {UnlinkDialog} from './UnlinkDialog';
import {useClinicTeam} from './useClinicTeam';

export function ClinicProfessionalScreen({
  route,
}: ScreenProps<'ClinicProfessional'>) {
  const {t} = useTranslation();
  const {clinicId, query} = useClinicTeam();
  const professional = query.currentData?.professionals.find(
    ({provider}) => provider.id === route.params.providerId,
  );

  return (
    <Screen header={<Header title={t('clinic.professional.title')} />}>
      <ScrollContent>
        <QueryContent query={query} skeleton={<RowsSkeleton />}>
          {() =>
            professional && clinicId ? (
              <>
                <SummaryCard {...professional} />
                <ActionsCard clinicId={clinicId} {...professional} />
                <RemovalCard {...professional} />
              </>
            ) : (
              <EmptyState
                icon="link-variant-off"
                title={t('clinic.professional.notInTeam')}
              />
            )
          }
        </QueryContent>
      </ScrollContent>
    </Screen>
  );
}

function SummaryCard({provider, reviewState, hasOwner}: TeamProfessional) {
  const {t} = useTranslation();
  const {formatSpecialties} = useCatalog();
  return (
    <Card style={styles.summary}>
      <ProviderAvatar provider={provider} size={72} />
      <View style={styles.texts}>
        <SectionTitle>{provider.name}</SectionTitle>
        <Text variant="small" color="secondary">
          {formatSpecialties(provider.specialtyIds)}
        </Text>
        <View style={styles.badges}>
          <ReviewStateBadge reviewState={reviewState} />
          {!hasOwner && (
            <Badge tone="neutral" label={t('clinic.team.noAccount')} />
          )}
        </View>
      </View>
    </Card>
  );
}

function ActionsCard({
  clinicId,
  provider,
  hasOwner,
}: TeamProfessional & {clinicId: string}) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const isOnline = useIsOnline();
  const [isHandingOver, setIsHandingOver] = useState(false);
  const params = {providerId: provider.id};

  return (
    <Card list>
      {!hasOwner && (
        <ListRow
          icon="card-account-details-outline"
          title={t('clinic.professional.editProfile')}
          description={t('clinic.professional.editProfileHint')}
          onPress={() => navigation.navigate('Listing', params)}
        />
      )}
      {hasOwner && provider.status === 'published' && (
        <ListRow
          icon="card-account-details-outline"
          title={t('clinic.professional.viewProfile')}
          description={t('clinic.professional.viewProfileHint')}
          onPress={() => navigation.navigate('Profile', params)}
        />
      )}
      <ListRow
        icon="calendar-clock-outline"
        title={t('clinic.professional.schedule')}
        description={t('clinic.professional.scheduleHint')}
        onPress={() => navigation.popTo('Tabs', {screen: 'Schedule', params})}
      />
      {!hasOwner && provider.status !== 'hidden' && (
        <ListRow
          icon="account-arrow-right-outline"
          title={t('clinic.professional.handOver')}
          description={t('clinic.professional.handOverHint')}
          disabled={!isOnline}
          onPress={() => setIsHandingOver(true)}
        />
      )}
      <EmailInvitationSheet
        clinicId={clinicId}
        invitation={{kind: 'ownership', providerId: provider.id}}
        title={t('clinic.professional.handOver')}
        message={t('clinic.professional.handOverMessage', {
          name: provider.name,
        })}
        isOpen={isHandingOver}
        onClose={() => setIsHandingOver(false)}
      />
    </Card>
  );
}

function RemovalCard({provider, hasOwner}: TeamProfessional) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const isOnline = useIsOnline();
  const [isRemoving, setIsRemoving] = useState(false);

  return (
    <Card list>
      <ListRow
        icon="link-variant-off"
        tone="error"
        title={t('clinic.professional.remove')}
        trailing={null}
        disabled={!isOnline}
        onPress={() => setIsRemoving(true)}
      />
      {isRemoving && (
        <UnlinkDialog
          variant={hasOwner ? 'linked' : 'withoutOwner'}
          providerId={provider.id}
          name={provider.name}
          onSuccess={navigation.goBack}
          onClose={() => setIsRemoving(false)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: {flexDirection: 'row', alignItems: 'center', gap: spacing.margin},
  texts: {flex: 1, gap: spacing.tiny},
  badges: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.small},
});
