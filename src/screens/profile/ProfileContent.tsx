import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {Provider} from '../../api';
import {Card, SectionTitle, Text} from '../../components';
import {useAppNavigation} from '../../navigation/stack';
import {IdentityCard} from './IdentityCard';
import {LinkedProvidersCard} from './LinkedProvidersCard';
import {LocationCard} from './LocationCard';
import {OpeningHoursCard} from './OpeningHoursCard';
import {ServicesCard} from './ServicesCard';

interface ProfileContentProps {
  provider: Provider;
  /** Shows below the first card. */
  notice?: ReactNode;
  onBookService?(serviceId: string): void;
}

/** The cards of a profile, as patients and its owner's preview show them. */
export function ProfileContent({
  provider,
  notice,
  onBookService,
}: ProfileContentProps) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {clinic, professionals, services, description} = provider;

  return (
    <>
      <IdentityCard provider={provider} />
      {notice}
      {services.length > 0 && (
        <ServicesCard services={services} onBook={onBookService} />
      )}
      {professionals.length > 0 && (
        <LinkedProvidersCard
          title={t('profile.professionals')}
          providers={professionals}
        />
      )}
      <LocationCard
        provider={provider}
        onOpenMap={() => navigation.navigate('ProviderMap', {provider})}
      />
      {clinic && (
        <LinkedProvidersCard title={t('profile.clinic')} providers={[clinic]} />
      )}
      <OpeningHoursCard weeklyHours={provider.weeklyHours} />
      {description !== '' && (
        <Card>
          <SectionTitle>{t('profile.about')}</SectionTitle>
          <Text>{description}</Text>
        </Card>
      )}
    </>
  );
}
