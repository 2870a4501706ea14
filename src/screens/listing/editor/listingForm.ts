import {useFormContext} from 'react-hook-form';
import {z} from 'zod';
import type {Listing, ProviderInput, ProviderKind} from '../../../api';
import {
  pinSourceSchema,
  providerInputSchema,
  serviceInputSchema,
} from '../../../api/schemas.generated';
import type {PickedImage} from '../../../device';
import {formatPhone} from '../../../utils/text';

const contract = providerInputSchema.shape;

export const maxDescriptionLength = contract.description.unwrap().maxLength;

const trimmedText = z.string().trim();

const serviceSchema = z.object({
  // useFieldArray reserves `id` for its own keys.
  serviceId: serviceInputSchema.shape.id,
  name: trimmedText.pipe(serviceInputSchema.shape.name),
  priceEur: trimmedText.regex(/^(\d{1,6}([.,]\d{1,2})?)?$/, 'invalid_price'),
  durationMin: serviceInputSchema.shape.durationMin,
});

const pinSchema = z.object({
  lat: contract.lat,
  lng: contract.lng,
  pinSource: pinSourceSchema,
});

export type PhotoChoice =
  | {status: 'none'}
  | {status: 'stored'; uri: string}
  | ({status: 'picked'} & PickedImage);

/** An imported listing has no licence number, so only a new profile requires one. */
export function createListingSchema({isNew}: {isNew: boolean}) {
  return z.object({
    kind: contract.kind,
    // Normalised as the server stores it, so that useCreateClinicProfile can compare the two.
    name: trimmedText
      .overwrite(name => name.replace(/\s+/g, ' '))
      .pipe(contract.name),
    title: trimmedText.pipe(contract.title.unwrap()),
    specialtyIds: contract.specialtyIds,
    licenceNumber: trimmedText
      .min(isNew ? 1 : 0)
      .pipe(contract.licenceNumber.unwrap()),
    photo: z.custom<PhotoChoice>(),
    languages: contract.languages.unwrap(),
    description: trimmedText.pipe(contract.description.unwrap()),
    services: z.array(serviceSchema),
    // This catches an incomplete number early. The server knows Kosovo's numbering plan.
    phone: trimmedText
      .min(1)
      .regex(/^(\D*\d){8,15}\D*$/, 'invalid_phone')
      .pipe(contract.phone),
    cityId: contract.cityId,
    address: trimmedText.pipe(contract.address),
    pin: pinSchema.nullable().pipe(pinSchema),
  });
}

type ListingSchema = ReturnType<typeof createListingSchema>;
export type ListingValues = z.input<ListingSchema>;
export type ValidListingValues = z.output<ListingSchema>;

export const useListingForm = () =>
  useFormContext<ListingValues, unknown, ValidListingValues>();

export const formSteps = [
  'identity',
  'about',
  'services',
  'contact',
  'pin',
] as const;
export type FormStep = (typeof formSteps)[number];

export const stepFields: Record<FormStep, (keyof ListingValues)[]> = {
  identity: ['name', 'title', 'specialtyIds', 'licenceNumber'],
  about: ['photo', 'languages', 'description'],
  services: ['services'],
  contact: ['phone', 'cityId', 'address'],
  pin: ['pin'],
};

export function createEmptyValues(kind: ProviderKind): ListingValues {
  return {
    kind,
    name: '',
    title: '',
    specialtyIds: [],
    licenceNumber: '',
    photo: {status: 'none'},
    languages: ['sq'],
    description: '',
    services: [],
    phone: '',
    cityId: '',
    address: '',
    pin: null,
  };
}

/** Starts from the pending changes, so that saving another field does not withdraw them. */
export function toListingValues(
  {provider, pendingChanges, pinSource, licenceNumber}: Listing,
  decimalSeparator: string,
): ListingValues {
  const {name, title, specialtyIds} = pendingChanges ?? provider;
  return {
    kind: provider.kind,
    name,
    title: title ?? '',
    specialtyIds,
    licenceNumber: licenceNumber ?? '',
    photo: provider.photoUrl
      ? {status: 'stored', uri: provider.photoUrl}
      : {status: 'none'},
    languages: provider.languages,
    description: provider.description,
    services: provider.services.map(service => ({
      serviceId: service.id,
      name: service.name,
      priceEur: (service.priceEur ?? '')
        .replace(/\.00$/, '')
        .replace('.', decimalSeparator),
      durationMin: service.durationMin,
    })),
    phone: formatPhone(provider.phone),
    cityId: provider.cityId,
    address: provider.address,
    pin: {lat: provider.lat, lng: provider.lng, pinSource},
  };
}

export function toProviderInput({
  photo,
  pin,
  services,
  ...fields
}: ValidListingValues): ProviderInput {
  return {
    ...fields,
    ...pin,
    services: services.map(({serviceId, priceEur, ...service}) => ({
      ...service,
      id: serviceId,
      priceEur: priceEur || undefined,
    })),
  };
}

export const getPhotoUri = (photo: PhotoChoice) =>
  photo.status === 'none' ? undefined : photo.uri;
