import {z} from 'zod';
import {
  accountSchema,
  citySchema,
  languageSchema,
  providerSchema,
  specialtySchema,
} from '../api/schemas.generated';
import {historySchema} from './historySlice';
import {searchFiltersSchema} from './searchSlice';
import {uiStateSchema} from './uiStateSlice';

/**
 * The slices that are kept in device storage, with the part of each that is kept.
 * A change that stored values fail needs a new format version and a migration.
 */
export const storedSchemas = {
  session: z.object({
    account: accountSchema.nullable(),
    activeMembershipId: z.string().nullable(),
  }),
  preferences: z.object({language: languageSchema.nullable()}),
  catalog: z.object({
    cities: z.array(citySchema),
    specialties: z.array(specialtySchema),
  }),
  search: searchFiltersSchema,
  history: historySchema,
  savedProviders: z.array(providerSchema),
  uiState: uiStateSchema,
};

export type StoredSliceName = keyof typeof storedSchemas;

const formatVersion = 1;

export const getStorageKey = (sliceName: StoredSliceName) =>
  `vizita/v${formatVersion}/${sliceName}`;
