import {useIsFocused} from '@react-navigation/native';
import {skipToken} from '@reduxjs/toolkit/query';
import {useEffect} from 'react';
import {api} from '../../api';
import {useAppNavigation} from '../../navigation/stack';
import {useActiveMembership} from '../../store/hooks';

/** Queries the team of the active clinic, and returns to the tabs when the user stops managing it. */
export function useClinicTeam() {
  const navigation = useAppNavigation();
  const isFocused = useIsFocused();
  const membership = useActiveMembership();
  const clinicId =
    membership?.role === 'clinicManager' ? membership.providerId : undefined;
  const query = api.useGetClinicTeamQuery(
    clinicId ? {id: clinicId} : skipToken,
  );

  useEffect(() => {
    if (!clinicId && isFocused) {
      navigation.popTo('Tabs');
    }
  }, [clinicId, isFocused, navigation]);

  return {clinicId, query};
}
