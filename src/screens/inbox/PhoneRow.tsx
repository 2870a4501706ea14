import {useTranslation} from 'react-i18next';
import {ListRow} from '../../components';
import {useLinks} from '../../hooks/useLinks';
import {formatPhone} from '../../utils/text';

export function PhoneRow({phone}: {phone: string | undefined}) {
  const {t} = useTranslation();
  const {dial} = useLinks();
  return phone ? (
    <ListRow
      icon="phone-outline"
      title={formatPhone(phone)}
      description={t('inbox.detail.tapToCall')}
      onPress={() => dial(phone)}
    />
  ) : null;
}
