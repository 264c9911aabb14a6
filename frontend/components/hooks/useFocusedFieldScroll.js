import { useEffect, useRef } from 'react';
import { Keyboard, TextInput } from 'react-native';
import { SPACING } from '../../styles/tokens';

/**
 * Returns ScrollView props that keep the focused field in view once the keyboard has shrunk the
 * ScrollView, which iOS does not do by itself. A field taller than the view follows its caret.
 */
export function useFocusedFieldScroll() {
  const scrollRef = useRef(null);
  const viewportRef = useRef({ offset: 0, height: 0 });

  useEffect(() => {
    function revealField(_left, top, _width, fieldHeight) {
      const { offset, height } = viewportRef.current;
      const requiredOffset = top + fieldHeight + SPACING.gap - height;
      if (fieldHeight < height && requiredOffset > offset) {
        scrollRef.current?.scrollTo({ y: requiredOffset });
      }
    }

    // measureLayout does not call revealField for a field outside this ScrollView.
    const subscription = Keyboard.addListener('keyboardDidShow', () =>
      TextInput.State.currentlyFocusedInput()?.measureLayout(
        scrollRef.current.getInnerViewRef(),
        revealField,
      ),
    );
    return () => subscription.remove();
  }, []);

  return {
    ref: scrollRef,
    scrollEventThrottle: 50,
    onScroll(event) {
      viewportRef.current.offset = event.nativeEvent.contentOffset.y;
    },
    onLayout(event) {
      viewportRef.current.height = event.nativeEvent.layout.height;
    },
  };
}
