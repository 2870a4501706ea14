import {api, type BlockedDateInput} from '../../api';
import {useAppNavigation} from '../../navigation/stack';
import {useScheduleChange} from './useScheduleChange';

/** Adds time off to `providerId` through useScheduleChange, then returns to its list. */
export function useAddTimeOff(providerId: string) {
  const navigation = useAppNavigation();
  const [createBlockedDates] = api.useCreateBlockedDatesMutation();
  const change = useScheduleChange(providerId, () => {
    // The user can leave the screen while it saves.
    if (navigation.isFocused()) {
      navigation.popTo('TimeOff', {providerId});
    }
  });
  return {
    ...change,
    addTimeOff: (items: BlockedDateInput[]) =>
      change.submit({blockedDates: items}, () =>
        createBlockedDates({
          id: providerId,
          blockedDatesInput: {items},
        }).unwrap(),
      ),
  };
}
