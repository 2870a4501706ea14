// An attempt whose response is lost can still create the profile, so a retry looks for it first.
import {useRef, useState} from 'react';
import {api, type ProviderInput} from '../../../api';
import {useAppDispatch, useAppSelector} from '../../../store/hooks';
import {
  membershipAdded,
  membershipSelected,
  selectMemberships,
} from '../../../store/sessionSlice';

/** Returns the function that adds a profile to the account, switches to it and resolves to its id. */
export function useCreateOwnProfile() {
  const dispatch = useAppDispatch();
  const [createProvider] = api.useCreateProviderMutation();
  const [updateProvider] = api.useUpdateProviderMutation();
  const [loadAccount] = api.useLazyGetAccountQuery();
  const [earlierMemberships] = useState(useAppSelector(selectMemberships));
  const isRetry = useRef(false);

  async function findNewMembership() {
    const {memberships} = await loadAccount().unwrap();
    return memberships.find(
      ({id, reviewState}) =>
        reviewState === 'inReview' &&
        !earlierMemberships.some(earlier => earlier.id === id),
    );
  }

  return async (providerInput: ProviderInput) => {
    const existing = isRetry.current ? await findNewMembership() : undefined;
    isRetry.current = true;
    if (existing?.providerId) {
      dispatch(membershipSelected(existing.id));
      await updateProvider({id: existing.providerId, providerInput}).unwrap();
      return existing.providerId;
    }
    const created = await createProvider({providerInput}).unwrap();
    dispatch(membershipAdded(created.membership));
    dispatch(membershipSelected(created.membership.id));
    return created.provider.id;
  };
}

/** Returns the function that adds a professional without an account to a clinic and resolves to the profile's id. */
export function useCreateClinicProfile() {
  const [createProfessional] = api.useCreateClinicProfessionalMutation();
  const [updateProvider] = api.useUpdateProviderMutation();
  const [loadTeam] = api.useLazyGetClinicTeamQuery();
  const lastAttempt = useRef<{name: string; earlierIds: string[]}>(undefined);

  return async (clinicId: string, providerInput: ProviderInput) => {
    const {professionals} = await loadTeam({id: clinicId}).unwrap();
    const providers = professionals.map(({provider}) => provider);
    // The name tells the profile apart from one that another manager adds meanwhile.
    const existing = providers.find(
      ({id, name}) =>
        name === lastAttempt.current?.name &&
        !lastAttempt.current.earlierIds.includes(id),
    );
    if (existing) {
      await updateProvider({id: existing.id, providerInput}).unwrap();
      return existing.id;
    }
    lastAttempt.current = {
      name: providerInput.name,
      earlierIds: providers.map(({id}) => id),
    };
    const created = await createProfessional({
      id: clinicId,
      providerInput,
    }).unwrap();
    return created.provider.id;
  };
}
