import {useTranslation} from 'react-i18next';
import {Card, ListRow, type IconName} from '../../../../components';
import {useCatalog} from '../../../../hooks/useCatalog';
import {isApproximatePin} from '../../../../map/pin';
import {joinDetails} from '../../../../utils/text';
import {ListingIdentity} from '../../ListingIdentity';
import {
  formSteps,
  getPhotoUri,
  useListingForm,
  type FormStep,
} from '../listingForm';

const stepIcons: Record<FormStep, IconName> = {
  identity: 'card-account-details-outline',
  about: 'text-box-outline',
  services: 'clipboard-list-outline',
  contact: 'phone-outline',
  pin: 'map-marker-outline',
};

interface SummaryStepProps {
  onOpenStep(step: FormStep): void;
}

export function SummaryStep({onOpenStep}: SummaryStepProps) {
  const {t} = useTranslation();
  const {formatAddress} = useCatalog();
  const {getValues, formState} = useListingForm();
  const values = getValues();
  const {licenceNumber, languages, services, pin, photo} = values;
  const hasExactPin = pin !== null && !isApproximatePin(pin);

  const descriptions: Record<FormStep, string> = {
    identity: licenceNumber
      ? t('listing.summary.licence', {licenceNumber})
      : t('listing.summary.noLicence'),
    about: joinDetails(
      photo.status === 'none' && t('listing.summary.noPhoto'),
      languages.map(code => t(`common.spokenLanguages.${code}`)).join(', '),
    ),
    services:
      services.length > 0
        ? t('listing.summary.services', {count: services.length})
        : t('listing.services.emptyTitle'),
    contact: `${values.phone}\n${formatAddress(values)}`,
    pin: t(`listing.summary.${hasExactPin ? 'exactPin' : 'approximatePin'}`),
  };

  return (
    <>
      <Card>
        <ListingIdentity provider={{...values, photoUrl: getPhotoUri(photo)}} />
      </Card>
      <Card list>
        {formSteps.map(step => (
          <ListRow
            key={step}
            icon={stepIcons[step]}
            tone={step === 'pin' && !hasExactPin ? 'warning' : undefined}
            title={t(`listing.steps.${step}.title`)}
            description={descriptions[step]}
            disabled={formState.isSubmitting}
            onPress={() => onOpenStep(step)}
          />
        ))}
      </Card>
    </>
  );
}
