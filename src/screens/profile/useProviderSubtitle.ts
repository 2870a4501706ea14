import {useTranslation} from 'react-i18next';
import type {ProviderCard} from '../../api';
import {useCatalog} from '../../hooks/useCatalog';
import {joinDetails} from '../../utils/text';

/** "Clinic · Dentistry, Orthodontics". A professional's title replaces the kind. */
export function useProviderSubtitle({
  kind,
  title,
  specialtyIds,
}: Pick<ProviderCard, 'kind' | 'title' | 'specialtyIds'>) {
  const {t} = useTranslation();
  const {formatSpecialties} = useCatalog();
  return joinDetails(
    (kind === 'professional' && title) || t(`common.kinds.${kind}`),
    formatSpecialties(specialtyIds),
  );
}
