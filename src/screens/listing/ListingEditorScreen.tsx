import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {api, type Listing} from '../../api';
import {ErrorState, Header, Screen, ScrollContent} from '../../components';
import type {ScreenProps} from '../../navigation/types';
import {ListingEditor} from './editor/ListingEditor';
import {createEmptyValues, toListingValues} from './editor/listingForm';
import {ListingSkeleton} from './ListingSkeleton';
import type {EditorTarget} from './routes';

export function ListingEditorScreen({route}: ScreenProps<'ListingEditor'>) {
  const target = route.params;
  if (target.mode === 'edit') {
    return <ExistingListingEditor target={target} />;
  }
  const kind = target.mode === 'create' ? target.kind : 'professional';
  return (
    <ListingEditor target={target} defaultValues={createEmptyValues(kind)} />
  );
}

/** Saving replaces every field, so the form starts from a fresh copy. Later responses leave it alone. */
function ExistingListingEditor({
  target,
}: {
  target: Extract<EditorTarget, {mode: 'edit'}>;
}) {
  const {t} = useTranslation();
  const [loadListing, query] = api.useLazyGetListingQuery();
  const [listing, setListing] = useState<Listing>();
  const id = target.providerId;

  useEffect(() => {
    void loadListing({id});
  }, [loadListing, id]);

  if (!listing && query.currentData && !query.isFetching) {
    setListing(query.currentData);
  }

  if (!listing) {
    return (
      <Screen header={<Header title={t('listing.editor.titles.edit')} />}>
        <ScrollContent>
          {query.error && !query.isFetching ? (
            <ErrorState error={query.error} onRetry={() => loadListing({id})} />
          ) : (
            <ListingSkeleton />
          )}
        </ScrollContent>
      </Screen>
    );
  }
  const {reviewState, reviewReason} = listing;
  const decimalSeparator = t('common.units.decimalSeparator');
  return (
    <ListingEditor
      target={target}
      defaultValues={toListingValues(listing, decimalSeparator)}
      isPublished={reviewState === 'published'}
      rejectionReason={reviewState === 'rejected' ? reviewReason : undefined}
    />
  );
}
