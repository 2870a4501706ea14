import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {getErrorCode} from '../api';
import {useIsOnline} from '../store/hooks';
import {ErrorState} from './EmptyState';
import {ErrorNotice, Notice} from './Notice';
import {CardListSkeleton} from './Skeleton';

/** The part of an RTK Query result that decides which state shows. */
export interface QueryState<Data> {
  currentData?: Data;
  error?: unknown;
  isFetching: boolean;
  refetch(): unknown;
}

/** Says above loaded content that it may be stale: the device is offline, or a refresh failed. */
export function StaleNotice({query}: {query: QueryState<unknown>}) {
  const {t} = useTranslation();
  const isOnline = useIsOnline();
  if (!isOnline || getErrorCode(query.error) === 'offline') {
    return (
      <Notice
        tone="warning"
        icon="cloud-off-outline"
        title={t('common.states.needsInternet')}
        message={t('common.states.staleData')}
        action={{label: t('common.actions.retry'), onPress: query.refetch}}
      />
    );
  }
  return <ErrorNotice error={query.error} onRetry={query.refetch} />;
}

interface QueryPlaceholderProps {
  query: QueryState<unknown>;
  skeleton: ReactNode;
}

/** Replaces content that has not loaded: the error with a retry, or `skeleton` while a request is under way. */
export function QueryPlaceholder({query, skeleton}: QueryPlaceholderProps) {
  return query.error && !query.isFetching ? (
    <ErrorState error={query.error} onRetry={query.refetch} />
  ) : (
    skeleton
  );
}

interface QueryContentProps<Data> {
  query: QueryState<Data>;
  skeleton?: ReactNode;
  children(data: Data): ReactNode;
}

/** Shows a query's skeleton, its error with a retry, or its content. */
export function QueryContent<Data>({
  query,
  skeleton = <CardListSkeleton />,
  children,
}: QueryContentProps<Data>) {
  const isGone = getErrorCode(query.error) === 'not_found';
  if (query.currentData !== undefined && !isGone) {
    return (
      <>
        <StaleNotice query={query} />
        {children(query.currentData)}
      </>
    );
  }
  return <QueryPlaceholder query={query} skeleton={skeleton} />;
}
