import { TextInput } from 'react-native';

// BottomSheetTextInput calls this function on blur, and react-native-web lacks it.
Object.assign(TextInput.State, {
  currentlyFocusedInput: TextInput.State.currentlyFocusedField,
});

// ScrollView's scrollTo calls this method. On a phone, `x` counts from the left edge in
// both directions; a browser counts from the right edge of right-to-left content.
Object.assign(Element.prototype, {
  scroll(this: Element, { left = 0, ...options }: ScrollToOptions): void {
    const isRightToLeft = getComputedStyle(this).direction === 'rtl';
    const origin = isRightToLeft ? this.scrollWidth - this.clientWidth : 0;
    // react-native-web replaces the element's own `scrollTo`.
    Reflect.apply(Element.prototype.scrollTo, this, [
      { ...options, left: left - origin },
    ]);
  },
});
