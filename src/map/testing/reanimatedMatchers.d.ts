// Reanimated's setUpTests adds this matcher, but its published types omit it.
declare namespace jest {
  interface Matchers<R> {
    toHaveAnimatedStyle(style: import('react-native').ViewStyle): R;
  }
}
