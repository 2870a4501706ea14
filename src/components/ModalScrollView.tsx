import {useEffect, useRef} from 'react';
import {ScrollView, type ScrollViewProps} from 'react-native';
import {KeyboardEvents} from 'react-native-keyboard-controller';

/**
 * The content of a sheet or dialog, whose text field comes last. It scrolls to its end
 * when the keyboard opens, because iOS does not follow the focus in a view that shrinks.
 */
export function ModalScrollView(props: ScrollViewProps) {
  const scrollView = useRef<ScrollView>(null);
  useEffect(() => {
    const subscription = KeyboardEvents.addListener('keyboardDidShow', () =>
      scrollView.current?.scrollToEnd(),
    );
    return () => subscription.remove();
  }, []);

  return (
    <ScrollView
      ref={scrollView}
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      {...props}
    />
  );
}
