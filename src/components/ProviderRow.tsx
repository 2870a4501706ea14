import {useCatalog} from '../hooks/useCatalog';
import type {ProviderSummary} from '../api';
import {Avatar} from './Avatar';
import {ListRow, type ListRowProps} from './ListRow';

type ProviderIdentity = Pick<
  ProviderSummary,
  'kind' | 'name' | 'photoUrl' | 'specialtyIds'
>;

export function ProviderAvatar({
  provider,
  size,
}: {
  provider: Omit<ProviderIdentity, 'specialtyIds'>;
  size?: number;
}) {
  return (
    <Avatar
      name={provider.name}
      photoUrl={provider.photoUrl}
      isClinic={provider.kind === 'clinic'}
      size={size}
    />
  );
}

interface ProviderRowProps extends Omit<
  ListRowProps,
  'title' | 'icon' | 'leading'
> {
  provider: ProviderIdentity;
}

/** A provider's avatar and name, over `description` or else the specialties. */
export function ProviderRow({
  provider,
  description,
  ...rowProps
}: ProviderRowProps) {
  const {formatSpecialties} = useCatalog();
  return (
    <ListRow
      {...rowProps}
      leading={<ProviderAvatar provider={provider} size={44} />}
      title={provider.name}
      description={description ?? formatSpecialties(provider.specialtyIds)}
    />
  );
}
