import {useRef} from 'react';
import type {NativeScrollEvent, NativeSyntheticEvent} from 'react-native';
import type {KeyboardAwareScrollViewRef} from 'react-native-keyboard-controller';
import {useAppStore} from '../../store/hooks';
import {profileScrolled, selectUiState} from '../../store/uiStateSlice';

/** Scroll events come on every frame, and each stored offset is a write to the device. */
const minStoredDistance = 48;

/** Returns ScrollContent props that store a profile's scroll offset and restore it after the process is ended. */
export function useRestoredScroll(providerId: string) {
  const store = useAppStore();
  const ref = useRef<KeyboardAwareScrollViewRef>(null);
  const {lastScreen, scrollOffset} = selectUiState(store.getState());
  const pendingOffset = useRef(
    lastScreen?.providerId === providerId ? scrollOffset : 0,
  );

  function storeOffset(event: NativeSyntheticEvent<NativeScrollEvent>) {
    const {y} = event.nativeEvent.contentOffset;
    const storedOffset = selectUiState(store.getState()).scrollOffset;
    if (Math.abs(y - storedOffset) >= minStoredDistance) {
      store.dispatch(profileScrolled({scrollOffset: y, savedAt: Date.now()}));
    }
  }

  function restoreOffset() {
    if (pendingOffset.current > 0) {
      ref.current?.scrollTo({y: pendingOffset.current, animated: false});
      pendingOffset.current = 0;
    }
  }

  return {ref, onScroll: storeOffset, onContentSizeChange: restoreOffset};
}
