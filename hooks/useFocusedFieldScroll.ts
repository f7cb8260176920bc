import { useEffect, useRef, type RefObject } from 'react';
import { Keyboard, TextInput, type ScrollView, type View } from 'react-native';

// Keeps the field's label visible.
const TOP_MARGIN = 44;

interface FocusedFieldScroll {
  ref: RefObject<ScrollView | null>;
  innerViewRef: RefObject<View>;
}

/**
 * Returns the props of a `ScrollView` that scrolls to its focused field once the keyboard is open.
 * `ScreenScaffold` shrinks the view, and iOS then leaves a multiline field below its bottom edge.
 * `KeyboardAwareScrollView` does not fit: it measures before Document Detail hides its carousel.
 */
export function useFocusedFieldScroll(): FocusedFieldScroll {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      if (!contentRef.current) return;
      TextInput.State.currentlyFocusedInput()?.measureLayout(
        contentRef.current,
        (_x, y) => scrollViewRef.current?.scrollTo({ y: Math.max(0, y - TOP_MARGIN) }),
        // The field belongs to a sheet or to another screen.
        () => undefined,
      );
    });
    return () => subscription.remove();
  }, []);

  return { ref: scrollViewRef, innerViewRef: contentRef as RefObject<View> };
}
