// setUpTests adds this matcher; the package does not export its type.
declare namespace jest {
  interface Matchers<R> {
    toHaveAnimatedStyle(style: object): R;
  }
}
