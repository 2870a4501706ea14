import type {ReactNode} from 'react';
import {
  Header,
  QueryContent,
  Screen,
  ScrollContent,
  type QueryState,
} from '../../components';

interface LoadingScreenProps {
  title: string;
  query: QueryState<unknown>;
  skeleton?: ReactNode;
}

/** Stands in for a screen until `query` has data, and shows its error with a retry. */
export function LoadingScreen({title, query, skeleton}: LoadingScreenProps) {
  return (
    <Screen header={<Header title={title} />}>
      <ScrollContent>
        <QueryContent query={query} skeleton={skeleton}>
          {() => null}
        </QueryContent>
      </ScrollContent>
    </Screen>
  );
}
