import {useCallback, useState} from 'react';
import {Keyboard} from 'react-native';
import type {ProviderCard} from '../../api';
import {Screen} from '../../components';
import {useAppNavigation} from '../../navigation/stack';
import {searchRecorded} from '../../store/historySlice';
import {useAppSelector, useAppStore} from '../../store/hooks';
import {selectSearchFilters} from '../../store/searchSlice';
import {LocationFallback} from './LocationFallback';
import {RecentSearches} from './RecentSearches';
import {ResultList} from './ResultList';
import {ResultMap} from './ResultMap';
import {SearchField} from './SearchField';
import {SearchHeader} from './SearchHeader';
import {useNearMe} from './useNearMe';
import {useSearchResults} from './useSearchResults';

export function SearchScreen() {
  const navigation = useAppNavigation();
  const store = useAppStore();
  const filters = useAppSelector(selectSearchFilters);
  const results = useSearchResults(filters);
  const nearMe = useNearMe();
  const [isMapShown, setIsMapShown] = useState(false);
  const [isTyping, setIsTyping] = useState(false);

  // Reading the query from the store keeps this callback, and so every card, stable.
  const openProfile = useCallback(
    (card: ProviderCard) => {
      const {q} = selectSearchFilters(store.getState());
      if (q) {
        store.dispatch(searchRecorded(q));
      }
      Keyboard.dismiss();
      setIsTyping(false);
      navigation.navigate('Profile', {providerId: card.id, card});
    },
    [navigation, store],
  );

  function toggleMap() {
    Keyboard.dismiss();
    setIsMapShown(!isMapShown);
  }

  const Results = isMapShown ? ResultMap : ResultList;
  return (
    <Screen
      header={
        <SearchHeader
          nearMe={nearMe}
          isMapShown={isMapShown}
          onToggleMap={toggleMap}>
          <SearchField
            onFocus={() => setIsTyping(true)}
            onSubmit={() => setIsTyping(false)}
          />
        </SearchHeader>
      }>
      <Results results={results} onOpen={openProfile}>
        <LocationFallback nearMe={nearMe} />
        {isTyping && !filters.q && !isMapShown && <RecentSearches />}
      </Results>
    </Screen>
  );
}
