import {useTranslation} from 'react-i18next';
import {api} from '../../api';
import {ListRow} from '../../components';
import {useAppNavigation} from '../../navigation/stack';

/** Leads a signed-in user to their open invitations. Hidden while there are none. */
export function InvitationsRow() {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const count = api.useListInvitationsQuery({}).currentData?.items.length;
  if (!count) {
    return null;
  }
  return (
    <ListRow
      icon="email-outline"
      tone="warning"
      title={t('clinic.invitations.title')}
      description={t('clinic.invitations.waiting', {count})}
      onPress={() => navigation.navigate('Invitations')}
    />
  );
}
