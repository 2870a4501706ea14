import {useRef} from 'react';
import type {
  NativeScrollEvent,
  NativeSyntheticEvent,
  ScrollView,
} from 'react-native';
import {useAppStore} from '../../store/hooks';
import {profileScrolled, selectUiState} from '../../store/uiStateSlice';

/** Returns ScrollView props that store a profile's scroll offset and restore it after the process is ended. */
export function useRestoredScroll(providerId: string) {
  const store = useAppStore();
  const ref = useRef<ScrollView>(null);
  const {lastScreen, scrollOffset} = selectUiState(store.getState());
  const pendingOffset = useRef(
    lastScreen?.providerId === providerId ? scrollOffset : 0,
  );

  function storeOffset(event: NativeSyntheticEvent<NativeScrollEvent>) {
    store.dispatch(
      profileScrolled({
        scrollOffset: event.nativeEvent.contentOffset.y,
        savedAt: Date.now(),
      }),
    );
  }

  function restoreOffset() {
    if (pendingOffset.current > 0) {
      ref.current?.scrollTo({y: pendingOffset.current, animated: false});
      pendingOffset.current = 0;
    }
  }

  return {
    ref,
    scrollEventThrottle: 250,
    onScroll: storeOffset,
    onScrollEndDrag: storeOffset,
    onMomentumScrollEnd: storeOffset,
    onContentSizeChange: restoreOffset,
  };
}
