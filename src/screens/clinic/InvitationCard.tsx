import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {api, type Invitation} from '../../api';
import {
  Button,
  ButtonRow,
  Card,
  ErrorNotice,
  Icon,
  Notice,
  ProviderRow,
  showToast,
  Text,
  type IconName,
} from '../../components';
import {useCatalog} from '../../hooks/useCatalog';
import {useAppNavigation} from '../../navigation/stack';
import {useIsOnline} from '../../store/hooks';
import {createStyles, radii, spacing} from '../../theme';
import {ActionDialog} from './ActionDialog';

type Variant = 'link' | 'manager' | 'handover' | 'listing';

/** An ownership invitation comes from a clinic, or else from an imported listing. */
function getVariant({kind, clinic}: Invitation): Variant {
  if (kind !== 'ownership') {
    return kind;
  }
  return clinic ? 'handover' : 'listing';
}

const termIcons = {
  appointments: 'calendar-account-outline',
  editing: 'pencil-outline',
  privacy: 'shield-account-outline',
} satisfies Record<string, IconName>;

export function InvitationCard({invitation}: {invitation: Invitation}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {formatAddress} = useCatalog();
  const variant = getVariant(invitation);
  const sender = invitation.clinic ?? invitation.provider;

  return (
    <Card>
      {sender && (
        <ProviderRow
          provider={sender}
          description={formatAddress(sender)}
          style={styles.sender}
        />
      )}
      <Text>
        {t(`clinic.invitations.${variant}.summary`, {
          name: invitation.provider?.name ?? '',
        })}
      </Text>
      {invitation.clinic?.status === 'pending' && (
        <Notice tone="warning" message={t('clinic.invitations.unreviewed')} />
      )}
      <View style={styles.terms}>
        <Text role="heading" aria-level={2} variant="small" weight="bold">
          {t(`clinic.invitations.${variant}.termsTitle`)}
        </Text>
        {(['appointments', 'editing', 'privacy'] as const).map(term => (
          <View key={term} style={styles.term}>
            <Icon name={termIcons[term]} />
            <Text variant="small" style={styles.termText}>
              {t(`clinic.invitations.${variant}.${term}`)}
            </Text>
          </View>
        ))}
      </View>
      <AnswerButtons id={invitation.id} variant={variant} />
    </Card>
  );
}

function AnswerButtons({id, variant}: {id: string; variant: Variant}) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const isOnline = useIsOnline();
  const [acceptInvitation, acceptance] = api.useAcceptInvitationMutation();
  const [declineInvitation] = api.useDeclineInvitationMutation();
  const [isDeclining, setIsDeclining] = useState(false);

  async function handleAccept() {
    const {error} = await acceptInvitation({id});
    if (!error) {
      showToast(t(`clinic.invitations.${variant}.accepted`));
      navigation.popTo('Tabs', {screen: 'Account'});
    }
  }

  return (
    <>
      <ErrorNotice error={acceptance.error} />
      <ButtonRow>
        <Button
          compact
          variant="outlined"
          label={t('clinic.invitations.decline')}
          disabled={!isOnline || acceptance.isLoading}
          onPress={() => setIsDeclining(true)}
        />
        <Button
          compact
          label={t('clinic.invitations.accept')}
          loading={acceptance.isLoading}
          disabled={!isOnline}
          onPress={handleAccept}
        />
      </ButtonRow>
      {isDeclining && (
        <ActionDialog
          destructive
          icon="email-remove-outline"
          title={t('clinic.invitations.declineTitle')}
          message={t('clinic.invitations.declineMessage')}
          confirmLabel={t('clinic.invitations.decline')}
          successMessage={t('clinic.invitations.declined')}
          action={() => declineInvitation({id})}
          onClose={() => setIsDeclining(false)}
        />
      )}
    </>
  );
}

const useStyles = createStyles(({colors}) => ({
  sender: {paddingVertical: 0},
  term: {flexDirection: 'row', gap: spacing.gap},
  termText: {flex: 1},
  terms: {
    gap: spacing.gap,
    padding: spacing.gap,
    borderRadius: radii.control,
    backgroundColor: colors.background,
  },
}));
