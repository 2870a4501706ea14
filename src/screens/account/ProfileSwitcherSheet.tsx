import {useTranslation} from 'react-i18next';
import {Sheet} from '../../components';
import {ProfileList} from './ProfileList';

export function ProfileSwitcherSheet({
  isOpen,
  onClose,
}: {
  isOpen: boolean;
  onClose(): void;
}) {
  const {t} = useTranslation();
  return (
    <Sheet
      title={t('common.tabs.switchProfile')}
      isOpen={isOpen}
      onClose={onClose}>
      <ProfileList onSelect={onClose} />
    </Sheet>
  );
}
