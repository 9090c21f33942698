import { noop } from 'lodash';
import { useEffect, useImperativeHandle, useRef } from 'react';
import { Keyboard, ScrollView, TextInput } from 'react-native';

// Leaves room for the field's error text.
const FIELD_CLEARANCE = 32;

/**
 * A ScrollView for content with text inputs, inside a KeyboardAvoidingView. When the keyboard
 * shrinks it, it scrolls the focused input back into view, which only Android does by itself.
 * A virtualized list with inputs passes `renderFormScrollView` as its `renderScrollComponent`.
 */
export function FormScrollView({ ref, onScroll, onLayout, ...scrollProps }) {
  const scrollRef = useRef(null);
  const viewportRef = useRef({ offset: 0, height: 0 });
  useImperativeHandle(ref, () => scrollRef.current, []);

  useEffect(() => {
    const revealInput = (_x, y, _width, inputHeight) => {
      const { offset, height } = viewportRef.current;
      const minOffset = y + inputHeight + FIELD_CLEARANCE - height;
      if (minOffset > offset) {
        scrollRef.current?.scrollTo({ y: minOffset });
      }
    };
    // measureLayout fails, harmlessly, for an input outside this view.
    const subscription = Keyboard.addListener('keyboardDidShow', () =>
      TextInput.State.currentlyFocusedInput()?.measureLayout(
        scrollRef.current.getInnerViewRef(),
        revealInput,
        noop,
      ),
    );
    return () => subscription.remove();
  }, []);

  return (
    <ScrollView
      scrollEventThrottle={16}
      {...scrollProps}
      ref={scrollRef}
      keyboardShouldPersistTaps="handled"
      onScroll={event => {
        viewportRef.current.offset = event.nativeEvent.contentOffset.y;
        onScroll?.(event);
      }}
      onLayout={event => {
        viewportRef.current.height = event.nativeEvent.layout.height;
        onLayout?.(event);
      }}
    />
  );
}

export const renderFormScrollView = props => <FormScrollView {...props} />;
