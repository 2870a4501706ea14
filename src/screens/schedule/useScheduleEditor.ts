import {api, isApiError, type Schedule, type WeeklyInterval} from '../../api';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {
  scheduleDraftChanged,
  scheduleDraftSaved,
  selectScheduleDraft,
} from '../../store/scheduleDraftsSlice';
import {useScheduleChange} from './useScheduleChange';
import {areSchedulesEqual} from './weeklyHours';

/** The saved schedule of `providerId` under the user's unsaved draft. */
export function useScheduleEditor(providerId: string) {
  const dispatch = useAppDispatch();
  const query = api.useGetScheduleQuery({id: providerId});
  const [updateSchedule] = api.useUpdateScheduleMutation();
  const change = useScheduleChange(providerId);
  const saved = query.currentData;
  const draft = useAppSelector(state => selectScheduleDraft(state, providerId));

  function setDraft(schedule: Schedule | undefined) {
    change.clearError();
    dispatch(scheduleDraftChanged({providerId, draft: schedule}));
  }

  async function saveDraft(schedule: Schedule) {
    const result = await updateSchedule({id: providerId, schedule}).unwrap();
    dispatch(
      api.util.updateQueryData('getSchedule', {id: providerId}, () => result),
    );
    dispatch(scheduleDraftSaved({providerId, draft: schedule}));
  }

  /** The server names a refused interval by its index in the draft. */
  function findErrorCode(interval: WeeklyInterval) {
    const prefix = `weeklyHours.${draft?.weeklyHours.indexOf(interval)}.`;
    const fieldErrors = isApiError(change.error)
      ? change.error.fieldErrors
      : [];
    return fieldErrors.find(({field}) => field.startsWith(prefix))?.code;
  }

  return {
    query,
    change,
    draft,
    isDirty: draft !== undefined,
    findErrorCode,
    discard: () => setDraft(undefined),
    edit(changes: Partial<Schedule>) {
      if (saved) {
        const edited = {...(draft ?? saved), ...changes};
        setDraft(areSchedulesEqual(edited, saved) ? undefined : edited);
      }
    },
    save() {
      if (draft) {
        void change.submit({weeklyHours: draft.weeklyHours}, () =>
          saveDraft(draft),
        );
      }
    },
  };
}
