import {useRef, useState} from 'react';
import {useDevice} from '../../device';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {filtersChanged, selectSearchFilters} from '../../store/searchSlice';

type LocationFailure = 'denied' | 'timeout';

/** Three decimals are about 100 m: enough to sort by distance, too coarse to identify a home. */
const roundCoordinate = (degrees: number) => Number(degrees.toFixed(3));

/** The area of the search: the user's position or a city, never both. */
export function useNearMe() {
  const {location} = useDevice();
  const dispatch = useAppDispatch();
  const isActive = useAppSelector(
    state => selectSearchFilters(state).lat !== undefined,
  );
  const [status, setStatus] = useState<'locating' | LocationFailure>();
  const latestAttempt = useRef(0);

  /** An empty `cityId` means all of Kosovo. It also discards a position that is still pending. */
  function selectCity(cityId: string) {
    latestAttempt.current++;
    setStatus(undefined);
    dispatch(
      filtersChanged({
        cityId: cityId || undefined,
        lat: undefined,
        lng: undefined,
      }),
    );
  }

  async function locateUser() {
    const attempt = ++latestAttempt.current;
    setStatus('locating');
    const result = await location.getCurrentPosition();
    if (attempt !== latestAttempt.current) {
      return;
    }
    if (result.status !== 'granted') {
      setStatus(result.status);
      return;
    }
    setStatus(undefined);
    dispatch(
      filtersChanged({
        cityId: undefined,
        lat: roundCoordinate(result.position.lat),
        lng: roundCoordinate(result.position.lng),
      }),
    );
  }

  const isLocating = status === 'locating';
  return {
    isActive,
    isLocating,
    failure: isLocating ? undefined : status,
    selectCity,
    toggle: () => (isActive || isLocating ? selectCity('') : locateUser()),
  };
}

export type NearMe = ReturnType<typeof useNearMe>;
