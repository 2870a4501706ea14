import {api, type AccountInput} from '../../api';
import {useAppDispatch} from '../../store/hooks';

/** Saves settings and stores the response at once, so that a control does not flick back while the account reloads. */
export function useUpdateAccount() {
  const dispatch = useAppDispatch();
  const [mutate, status] = api.useUpdateAccountMutation();

  /** Resolves with the error, if there is one. */
  async function updateAccount(accountInput: AccountInput) {
    const {data, error} = await mutate({accountInput});
    if (data) {
      await dispatch(api.util.upsertQueryData('getAccount', undefined, data));
    }
    return error;
  }
  return [updateAccount, status] as const;
}
