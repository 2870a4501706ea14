import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {api, type Membership, type ProviderKind} from '../../api';
import {
  Button,
  Card,
  ListRow,
  ReviewStateBadge,
  Screen,
  ScrollContent,
  SectionTitle,
  StaleNotice,
  Text,
} from '../../components';
import {useAppNavigation} from '../../navigation/stack';
import {useActiveMembership, useAppSelector, useUser} from '../../store/hooks';
import {selectMemberships} from '../../store/sessionSlice';
import {spacing} from '../../theme';
import {InvitationsRow} from '../clinic/InvitationsRow';
import {AccountHero} from './AccountHero';
import {ProfileList} from './ProfileList';

export function AccountScreen() {
  const membership = useActiveMembership();
  return (
    <Screen header={<AccountHero />}>
      {membership ? (
        <MemberContent membership={membership} />
      ) : (
        <GuestContent />
      )}
    </Screen>
  );
}

function GuestContent() {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  return (
    <ScrollContent>
      <Card>
        <Text color="secondary">{t('account.guest.hint')}</Text>
        <Button
          label={t('common.actions.signIn')}
          onPress={() => navigation.navigate('SignIn')}
        />
      </Card>
      <GeneralMenu />
    </ScrollContent>
  );
}

/** The stored account shows at once, so this screen needs no skeleton. */
function MemberContent({membership}: {membership: Membership}) {
  const account = api.useGetAccountQuery();

  return (
    <ScrollContent onRefresh={account.refetch}>
      <StaleNotice query={account} />
      <PracticeMenu membership={membership} />
      <ProfilesCard />
      <GeneralMenu />
    </ScrollContent>
  );
}

function PracticeMenu({membership}: {membership: Membership}) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {providerId, reviewState, role} = membership;
  if (!providerId) {
    return null;
  }
  const needsAttention = reviewState && reviewState !== 'published';

  return (
    <Card list>
      <ListRow
        icon="card-account-details-outline"
        title={t('account.menu.listing')}
        description={t('account.menu.listingHint')}
        badge={needsAttention && <ReviewStateBadge reviewState={reviewState} />}
        onPress={() => navigation.navigate('Listing', {providerId})}
      />
      {role === 'clinicManager' && (
        <ListRow
          icon="account-group-outline"
          title={t('account.menu.team')}
          description={t('account.menu.teamHint')}
          onPress={() => navigation.navigate('ClinicTeam')}
        />
      )}
    </Card>
  );
}

function ProfilesCard() {
  const {t} = useTranslation();
  const canSwitch = useAppSelector(selectMemberships).length > 1;
  return (
    <>
      <SectionTitle>{t('account.profiles.title')}</SectionTitle>
      <Card style={styles.profiles}>
        <ProfileList />
      </Card>
      {canSwitch && (
        <Text variant="caption" color="secondary">
          {t('account.profiles.hint')}
        </Text>
      )}
    </>
  );
}

function GeneralMenu() {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const user = useUser();

  function addProfile(kind: ProviderKind) {
    const params = {mode: 'create', kind} as const;
    if (user) {
      navigation.navigate('ListingEditor', params);
    } else {
      navigation.navigate('SignIn', {
        reason: t('account.menu.addProfileReason'),
        next: {name: 'ListingEditor', params},
      });
    }
  }

  return (
    <>
      <Card list>
        {user && <InvitationsRow />}
        <ListRow
          icon="heart-outline"
          title={t('account.menu.saved')}
          description={t('account.menu.savedHint')}
          onPress={() => navigation.navigate('SavedProviders')}
        />
        <ListRow
          icon="cog-outline"
          title={t('account.settings.title')}
          description={t('account.menu.settingsHint')}
          onPress={() => navigation.navigate('Settings')}
        />
      </Card>
      <Card list>
        <ListRow
          icon="stethoscope"
          title={t('account.menu.addProfessional')}
          description={t('account.menu.addProfessionalHint')}
          onPress={() => addProfile('professional')}
        />
        <ListRow
          icon="hospital-building"
          title={t('account.menu.addClinic')}
          description={t('account.menu.addClinicHint')}
          onPress={() => addProfile('clinic')}
        />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({profiles: {padding: spacing.tiny}});
