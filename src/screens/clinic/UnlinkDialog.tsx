import {useTranslation} from 'react-i18next';
import {api} from '../../api';
import {ActionDialog} from './ActionDialog';

interface UnlinkDialogProps {
  providerId: string;
  /** `own` is the professional leaving; the others are a manager removing one. */
  variant: 'own' | 'linked' | 'withoutOwner';
  /** The other side of the link. */
  name: string;
  onSuccess?(): void;
  onClose(): void;
}

export function UnlinkDialog({
  providerId,
  variant,
  name,
  ...callbacks
}: UnlinkDialogProps) {
  const {t} = useTranslation();
  const [unlinkProvider] = api.useUnlinkProviderMutation();
  return (
    <ActionDialog
      destructive
      icon="link-variant-off"
      title={t(`clinic.unlink.${variant}.title`)}
      message={t(`clinic.unlink.${variant}.message`, {name})}
      confirmLabel={t(`clinic.unlink.${variant}.confirm`)}
      successMessage={t(`clinic.unlink.${variant}.done`)}
      action={() => unlinkProvider({id: providerId})}
      {...callbacks}
    />
  );
}
