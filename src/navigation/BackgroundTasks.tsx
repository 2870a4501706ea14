import {api} from '../api';
import {NotificationTasks} from '../screens/notifications/NotificationTasks';
import {useUser} from '../store/hooks';
import {useSessionNavigation} from './useSessionNavigation';

/** Work that runs whichever screen is open. */
export function BackgroundTasks() {
  const isGuest = useUser() === undefined;
  api.useListCitiesQuery();
  api.useListSpecialtiesQuery();
  api.useGetAccountQuery(undefined, {skip: isGuest});
  useSessionNavigation();

  return <NotificationTasks />;
}
