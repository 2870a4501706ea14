import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {api, type TeamManager} from '../../api';
import {
  Avatar,
  Card,
  Divider,
  IconButton,
  ListRow,
  SectionTitle,
} from '../../components';
import {useActiveMembership, useIsOnline} from '../../store/hooks';
import {ActionDialog} from './ActionDialog';
import {EmailInvitationSheet} from './EmailInvitationSheet';

interface ManagersSectionProps {
  clinicId: string;
  managers: TeamManager[];
}

export function ManagersSection({clinicId, managers}: ManagersSectionProps) {
  const {t} = useTranslation();
  const isOnline = useIsOnline();
  const [isInviting, setIsInviting] = useState(false);

  return (
    <>
      <SectionTitle>{t('clinic.managers.title')}</SectionTitle>
      <Card list>
        {managers.map(manager => (
          <ManagerRow
            key={manager.membershipId}
            clinicId={clinicId}
            manager={manager}
          />
        ))}
        <Divider />
        <ListRow
          icon="account-key-outline"
          title={t('clinic.managers.invite')}
          description={t('clinic.managers.inviteHint')}
          disabled={!isOnline}
          onPress={() => setIsInviting(true)}
        />
      </Card>
      <EmailInvitationSheet
        clinicId={clinicId}
        invitation={{kind: 'manager'}}
        title={t('clinic.managers.invite')}
        message={t('clinic.managers.inviteMessage')}
        isOpen={isInviting}
        onClose={() => setIsInviting(false)}
      />
    </>
  );
}

interface ManagerRowProps {
  clinicId: string;
  manager: TeamManager;
}

function ManagerRow({clinicId, manager}: ManagerRowProps) {
  const {t} = useTranslation();
  const isOnline = useIsOnline();
  const [removeManager] = api.useRemoveClinicManagerMutation();
  const [isRemoving, setIsRemoving] = useState(false);
  const {membershipId, displayName: name, email} = manager;
  const isSelf = useActiveMembership()?.id === membershipId;
  const action = isSelf ? 'leave' : 'remove';
  const icon = isSelf ? 'logout' : 'account-remove-outline';

  return (
    <>
      <ListRow
        leading={<Avatar name={name} size={44} />}
        title={isSelf ? t('clinic.managers.you', {name}) : name}
        description={email}
        trailing={
          <IconButton
            icon={icon}
            color="secondary"
            label={t(`clinic.managers.${action}.label`, {name})}
            disabled={!isOnline}
            onPress={() => setIsRemoving(true)}
          />
        }
      />
      {isRemoving && (
        <ActionDialog
          destructive
          icon={icon}
          title={t(`clinic.managers.${action}.title`)}
          message={t(`clinic.managers.${action}.message`, {name})}
          confirmLabel={t(`clinic.managers.${action}.confirm`)}
          successMessage={t(`clinic.managers.${action}.done`)}
          action={() => removeManager({id: clinicId, membershipId})}
          onClose={() => setIsRemoving(false)}
        />
      )}
    </>
  );
}
