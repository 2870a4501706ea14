import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {api, type ProviderSummary} from '../../../api';
import {
  Card,
  Dialog,
  Divider,
  ListRow,
  ProviderRow,
  SectionTitle,
  showToast,
} from '../../../components';
import {useIsOnline} from '../../../store/hooks';

interface ClinicCardProps {
  providerId: string;
  clinic: ProviderSummary;
}

export function ClinicCard({providerId, clinic}: ClinicCardProps) {
  const {t} = useTranslation();
  const isOnline = useIsOnline();
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <SectionTitle>{t('listing.clinic.title')}</SectionTitle>
      <Card list>
        <ProviderRow provider={clinic} description={t('listing.clinic.hint')} />
        <Divider />
        <ListRow
          icon="link-variant-off"
          tone="error"
          title={t('listing.clinic.leave')}
          trailing={null}
          disabled={!isOnline}
          onPress={() => setIsConfirming(true)}
        />
      </Card>
      {isConfirming && (
        <LeaveClinicDialog
          {...{providerId, clinic}}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

function LeaveClinicDialog({
  providerId,
  clinic,
  onClose,
}: ClinicCardProps & {onClose(): void}) {
  const {t} = useTranslation();
  const [unlinkProvider, {isLoading, error}] = api.useUnlinkProviderMutation();

  async function leaveClinic() {
    const result = await unlinkProvider({id: providerId});
    if (!result.error) {
      showToast(t('listing.clinic.left'));
      onClose();
    }
  }

  return (
    <Dialog
      destructive
      icon="link-variant-off"
      title={t('listing.clinic.leaveTitle', {name: clinic.name})}
      message={t('listing.clinic.leaveMessage')}
      confirmLabel={t('listing.clinic.confirmLeave')}
      isSubmitting={isLoading}
      error={error}
      onConfirm={leaveClinic}
      onCancel={onClose}
    />
  );
}
