import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {api, type Invitation} from '../../api';
import {Card, IconButton, ListRow, SectionTitle} from '../../components';
import {useIsOnline} from '../../store/hooks';
import {ActionDialog} from './ActionDialog';

export function SentInvitationsSection({
  invitations,
}: {
  invitations: Invitation[];
}) {
  const {t} = useTranslation();
  if (invitations.length === 0) {
    return null;
  }
  return (
    <>
      <SectionTitle>{t('clinic.team.invitations')}</SectionTitle>
      <Card list>
        {invitations.map(invitation => (
          <SentInvitationRow key={invitation.id} {...invitation} />
        ))}
      </Card>
    </>
  );
}

function SentInvitationRow({id, kind, email, provider}: Invitation) {
  const {t} = useTranslation();
  const isOnline = useIsOnline();
  const [revokeInvitation] = api.useRevokeInvitationMutation();
  const [isRevoking, setIsRevoking] = useState(false);
  const name = email ?? provider?.name ?? '';

  return (
    <>
      <ListRow
        icon="email-fast-outline"
        tone="warning"
        description={name}
        title={t(`clinic.team.invitationKinds.${kind}`, {
          name: provider?.name ?? '',
        })}
        trailing={
          <IconButton
            icon="close"
            color="secondary"
            label={t('clinic.revoke.label', {name})}
            disabled={!isOnline}
            onPress={() => setIsRevoking(true)}
          />
        }
      />
      {isRevoking && (
        <ActionDialog
          destructive
          icon="email-remove-outline"
          title={t('clinic.revoke.title')}
          message={t('clinic.revoke.message', {name})}
          confirmLabel={t('clinic.revoke.confirm')}
          successMessage={t('clinic.revoke.done')}
          action={() => revokeInvitation({id})}
          onClose={() => setIsRevoking(false)}
        />
      )}
    </>
  );
}
