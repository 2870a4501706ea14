import {useEffect, useState} from 'react';
import {api} from '../../api';
import {useAppNavigation} from '../../navigation/stack';
import {useAppSelector} from '../../store/hooks';
import {selectToken} from '../../store/sessionSlice';

/**
 * Opens the invitations once after a sign-in, if there are any.
 * It waits for the tabs, so that it never interrupts the booking that the user signed in for.
 */
export function useInvitationOffer() {
  const navigation = useAppNavigation();
  const token = useAppSelector(selectToken);
  const [offeredToken, setOfferedToken] = useState(token);
  const isDue = token !== null && token !== offeredToken;
  const {currentData} = api.useListInvitationsQuery({}, {skip: !isDue});

  useEffect(() => {
    if (!isDue || !currentData) {
      return;
    }
    if (currentData.items.length === 0) {
      setOfferedToken(token);
      return;
    }
    function offerOnTabs() {
      if (navigation.getState().routes.length === 1) {
        setOfferedToken(token);
        navigation.navigate('Invitations');
      }
    }
    offerOnTabs();
    return navigation.addListener('state', offerOnTabs);
  }, [isDue, currentData, token, navigation]);
}
