import {CommonActions} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {showToast} from '../components';
import {
  useActiveMembership,
  useAppDispatch,
  useAppSelector,
} from '../store/hooks';
import {membershipSelected, selectMemberships} from '../store/sessionSlice';
import {useAppNavigation} from './stack';
import type {Destination} from './types';

/**
 * Returns a function that opens a screen which needs the patient membership.
 * A guest signs in first, and sees `signInReason`; staff switch to their patient profile.
 */
export function useOpenAsPatient() {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const activeMembership = useActiveMembership();
  const patient = useAppSelector(selectMemberships).find(
    ({role}) => role === 'patient',
  );

  return (destination: Destination, signInReason?: string) => {
    if (!patient) {
      navigation.navigate('SignIn', {reason: signInReason, next: destination});
      return;
    }
    if (activeMembership?.id !== patient.id) {
      dispatch(membershipSelected(patient.id));
      showToast(t('common.switchedToPatient'), 'info');
    }
    navigation.dispatch(
      CommonActions.navigate(destination.name, destination.params),
    );
  };
}
