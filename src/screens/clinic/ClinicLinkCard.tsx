import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {Provider} from '../../api';
import {Button, Card, ProviderRow, SectionTitle} from '../../components';
import {useActiveMembership, useIsOnline} from '../../store/hooks';
import {UnlinkDialog} from './UnlinkDialog';

/** Shows the owner of a linked profile their clinic, and lets them leave it. Hidden for anyone else. */
export function ClinicLinkCard({provider}: {provider: Provider}) {
  const {t} = useTranslation();
  const isOnline = useIsOnline();
  const isOwner = useActiveMembership()?.providerId === provider.id;
  const [isLeaving, setIsLeaving] = useState(false);
  const {clinic} = provider;
  if (!isOwner || !clinic) {
    return null;
  }

  return (
    <Card>
      <SectionTitle>{t('clinic.link.title')}</SectionTitle>
      <ProviderRow
        provider={clinic}
        description={t('clinic.link.description')}
      />
      <Button
        compact
        variant="dangerText"
        label={t('clinic.link.leave')}
        disabled={!isOnline}
        onPress={() => setIsLeaving(true)}
      />
      {isLeaving && (
        <UnlinkDialog
          variant="own"
          providerId={provider.id}
          name={clinic.name}
          onClose={() => setIsLeaving(false)}
        />
      )}
    </Card>
  );
}
