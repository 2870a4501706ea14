import {useTranslation} from 'react-i18next';
import {EmptyState, Notice} from '../../components';
import {useCatalog} from '../../hooks/useCatalog';
import {useFormat} from '../../i18n/format';
import type {CachedResult} from '../../store/historySlice';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {
  filtersChanged,
  filtersCleared,
  selectSearchFilters,
} from '../../store/searchSlice';
import {joinDetails} from '../../utils/text';

export function NoMatches() {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const {cityId, lat} = useAppSelector(selectSearchFilters);
  const action =
    cityId || lat !== undefined
      ? {
          label: t('search.empty.allKosovo'),
          onPress: () =>
            dispatch(
              filtersChanged({
                cityId: undefined,
                lat: undefined,
                lng: undefined,
              }),
            ),
        }
      : {
          label: t('search.empty.reset'),
          onPress: () => dispatch(filtersCleared()),
        };

  return (
    <EmptyState
      icon="account-search-outline"
      title={t('search.empty.title')}
      hint={t('search.empty.hint')}
      action={action}
    />
  );
}

export function NoSavedResults({onRetry}: {onRetry(): void}) {
  const {t} = useTranslation();
  return (
    <EmptyState
      icon="cloud-off-outline"
      tone="warning"
      title={t('search.offline.emptyTitle')}
      hint={t('search.offline.emptyHint')}
      action={{label: t('common.actions.retry'), onPress: onRetry}}
    />
  );
}

/** Names the search and the time of the saved results, which need not be the current search. */
export function SavedResultNotice({
  result,
  onRetry,
}: {
  result: CachedResult;
  onRetry(): void;
}) {
  const {t} = useTranslation();
  const {findCity, findSpecialty} = useCatalog();
  const {formatInlineDateTime} = useFormat();
  const {q, specialtyId, cityId, lat} = result.filters;
  const search = joinDetails(
    q && `“${q}”`,
    findSpecialty(specialtyId)?.name,
    findCity(cityId)?.name,
    lat !== undefined && t('search.nearMe'),
  );

  return (
    <Notice
      tone="warning"
      icon="cloud-off-outline"
      title={t('common.states.offline')}
      message={t('search.offline.saved', {
        search: search || t('search.offline.allProviders'),
        time: formatInlineDateTime(result.savedAt),
      })}
      action={{label: t('common.actions.retry'), onPress: onRetry}}
    />
  );
}
