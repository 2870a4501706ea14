import {useDispatch, useSelector, useStore} from 'react-redux';
import {selectIsOnline} from './connectivitySlice';
import type {RootState} from './rootReducer';
import {selectActiveMembership, selectUser} from './sessionSlice';
import type {AppDispatch, AppStore} from './store';

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
export const useAppSelector = useSelector.withTypes<RootState>();
export const useAppStore = useStore.withTypes<AppStore>();

export const useIsOnline = () => useAppSelector(selectIsOnline);

/** Undefined for a guest. */
export const useUser = () => useAppSelector(selectUser);

/** Undefined for a guest. */
export const useActiveMembership = () => useAppSelector(selectActiveMembership);
