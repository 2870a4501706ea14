import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useRef,
  useState,
  type Dispatch,
  type ReactNode,
  type SetStateAction,
} from 'react';
import {api, type tagTypes} from '../api';
import {useApiUrl} from '../api/ApiUrlContext';
import {useAppDispatch, useAppSelector, useIsOnline} from '../store/hooks';
import {selectIsSessionExpired, selectToken} from '../store/sessionSlice';
import {LiveConnection, userTopics, type Topic} from './LiveConnection';
import {openWebSocket, type OpenSocket} from './socket';
import {useIsForeground} from './useIsForeground';

const maxWatchedProviders = 10;

const tagsByTopic: Record<Topic, (typeof tagTypes)[number][]> = {
  account: ['Account', 'Invitations', 'Listing', 'Schedule', 'Team'],
  // The account carries the count on the Inbox tab.
  appointments: ['Appointments', 'Slots', 'Account'],
  notifications: ['Notifications'],
  slots: ['Slots', 'Provider'],
};

const SetWatchedIdsContext = createContext<Dispatch<SetStateAction<string[]>>>(
  () => {},
);

/** Refetches the slots of `providerId` whenever they change, while the caller is mounted. */
export function useLiveSlots(providerId: string | undefined) {
  const setWatchedIds = useContext(SetWatchedIdsContext);
  useEffect(() => {
    if (!providerId) {
      return;
    }
    setWatchedIds(ids => [...ids, providerId]);
    // Two pickers can watch one provider, so only one occurrence is removed.
    return () =>
      setWatchedIds(ids =>
        ids.filter((_id, index) => index !== ids.lastIndexOf(providerId)),
      );
  }, [providerId, setWatchedIds]);
}

interface LiveProviderProps {
  openSocket?: OpenSocket;
  children: ReactNode;
}

/** Keeps the API cache current, with a socket that is open while the app is in use and has something to watch. */
export function LiveProvider({
  openSocket = openWebSocket,
  children,
}: LiveProviderProps) {
  const apiUrl = useApiUrl();
  const dispatch = useAppDispatch();
  const isOnline = useIsOnline();
  const isForeground = useIsForeground();
  const token = useAppSelector(state =>
    selectIsSessionExpired(state) ? null : selectToken(state),
  );
  const [watchedIds, setWatchedIds] = useState<string[]>([]);
  const [connection, setConnection] = useState<LiveConnection>();
  const shouldConnect =
    isOnline && isForeground && (token !== null || watchedIds.length > 0);

  const invalidateTopics = useCallback(
    (topics: Topic[]) => {
      // A newer server can send a topic that this release does not know.
      const tags = topics.flatMap(topic => tagsByTopic[topic] ?? []);
      dispatch(api.util.invalidateTags(tags));
    },
    [dispatch],
  );

  useEffect(() => {
    if (!shouldConnect) {
      return;
    }
    const opened = new LiveConnection({
      token,
      openSocket: listener => openSocket(apiUrl, listener),
      onStale: invalidateTopics,
    });
    setConnection(opened);
    return () => opened.close();
  }, [shouldConnect, token, apiUrl, openSocket, invalidateTopics]);

  useEffect(() => {
    connection?.watchSlots(watchedIds.slice(-maxWatchedProviders));
  }, [connection, watchedIds]);

  // This refetch does not wait for the socket, which some networks block.
  const wasForeground = useRef(isForeground);
  useEffect(() => {
    if (isForeground && !wasForeground.current) {
      invalidateTopics([...userTopics, 'slots']);
    }
    wasForeground.current = isForeground;
  }, [isForeground, invalidateTopics]);

  return (
    <SetWatchedIdsContext value={setWatchedIds}>
      {children}
    </SetWatchedIdsContext>
  );
}
