import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {api, getErrorCode, type ClinicTeam, type ProviderCard} from '../../api';
import {flattenPages} from '../../api/pages';
import {
  Card,
  Dialog,
  EmptyState,
  Header,
  Icon,
  Notice,
  PagedList,
  ProviderRow,
  Screen,
  showToast,
  TextField,
} from '../../components';
import {useCatalog} from '../../hooks/useCatalog';
import {useDebouncedValue} from '../../hooks/useDebouncedValue';
import {useAppNavigation} from '../../navigation/stack';
import {useIsOnline} from '../../store/hooks';
import {joinDetails} from '../../utils/text';
import {RowsSkeleton} from './RowsSkeleton';
import {useClinicTeam} from './useClinicTeam';

const maxQueryLength = 100;

export function InviteProfessionalScreen() {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {clinicId, query: teamQuery} = useClinicTeam();
  const [searchText, setSearchText] = useState('');
  const [invitee, setInvitee] = useState<ProviderCard>();
  const query = api.useProviderPagesInfiniteQuery({
    q: useDebouncedValue(searchText.trim()) || undefined,
    kind: 'professional',
  });
  const createAction = clinicId
    ? {
        label: t('clinic.team.create'),
        onPress: () =>
          navigation.replace('ListingEditor', {
            mode: 'createForClinic',
            clinicId,
          }),
      }
    : undefined;

  return (
    <Screen header={<Header title={t('clinic.invite.title')} />}>
      <PagedList
        query={query}
        items={flattenPages(query.currentData)}
        skeleton={<RowsSkeleton />}
        header={
          <TextField
            hideLabel
            icon="magnify"
            label={t('clinic.invite.search')}
            placeholder={t('clinic.invite.search')}
            value={searchText}
            onChangeText={setSearchText}
            maxLength={maxQueryLength}
            autoCorrect={false}
            returnKeyType="search"
          />
        }
        empty={
          <EmptyState
            icon="account-search-outline"
            title={t('clinic.invite.emptyTitle')}
            hint={t('clinic.invite.emptyHint')}
            action={createAction}
          />
        }
        renderItem={({item}) => (
          <CandidateCard
            provider={item}
            team={teamQuery.currentData}
            onPress={() => setInvitee(item)}
          />
        )}
      />
      {invitee && clinicId && (
        <InviteDialog
          clinicId={clinicId}
          invitee={invitee}
          onClose={() => setInvitee(undefined)}
        />
      )}
    </Screen>
  );
}

function findRelation(team: ClinicTeam | undefined, providerId: string) {
  if (team?.professionals.some(({provider}) => provider.id === providerId)) {
    return 'inTeam';
  }
  if (team?.invitations.some(({provider}) => provider?.id === providerId)) {
    return 'invited';
  }
  return undefined;
}

interface CandidateCardProps {
  provider: ProviderCard;
  team: ClinicTeam | undefined;
  onPress(): void;
}

function CandidateCard({provider, team, onPress}: CandidateCardProps) {
  const {t} = useTranslation();
  const isOnline = useIsOnline();
  const {findCity, formatSpecialties} = useCatalog();
  const relation = findRelation(team, provider.id);

  return (
    <Card list>
      {relation ? (
        <ProviderRow
          provider={provider}
          description={t(`clinic.invite.${relation}`)}
          trailing={<Icon name="check-circle" size={24} color="success" />}
        />
      ) : (
        <ProviderRow
          provider={provider}
          description={joinDetails(
            formatSpecialties(provider.specialtyIds),
            findCity(provider.cityId)?.name,
          )}
          trailing={<Icon name="plus-circle-outline" size={24} />}
          disabled={!isOnline}
          onPress={onPress}
        />
      )}
    </Card>
  );
}

interface InviteDialogProps {
  clinicId: string;
  invitee: ProviderCard;
  onClose(): void;
}

function InviteDialog({clinicId, invitee, onClose}: InviteDialogProps) {
  const {t} = useTranslation();
  const [createInvitation, creation] = api.useCreateInvitationMutation();
  // The only field that the server can refuse here is a provider without an owner.
  const hasNoOwner = getErrorCode(creation.error) === 'validation_failed';

  async function sendInvitation() {
    const {error} = await createInvitation({
      id: clinicId,
      invitationInput: {kind: 'link', providerId: invitee.id},
    });
    if (!error) {
      onClose();
      showToast(t('clinic.invite.sent'));
    }
  }

  return (
    <Dialog
      icon="account-plus-outline"
      title={t('clinic.invite.confirmTitle', {name: invitee.name})}
      message={t('clinic.invite.confirmMessage')}
      confirmLabel={t('clinic.invite.confirm')}
      isSubmitting={creation.isLoading}
      error={hasNoOwner ? undefined : creation.error}
      onConfirm={sendInvitation}
      onCancel={onClose}>
      {hasNoOwner && (
        <Notice tone="error" message={t('clinic.invite.noOwner')} />
      )}
    </Dialog>
  );
}
