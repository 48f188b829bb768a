import { type RefObject, useRef } from "react";
import type { LayoutChangeEvent, LayoutRectangle, ScrollView } from "react-native";

/** `onLayout` belongs on a direct child of the scroll view; the other two belong on the text input inside it. */
export interface FieldEvents {
  onLayout(event: LayoutChangeEvent): void;
  onFocus(): void;
  onBlur(): void;
}

interface FieldScroll {
  onScrollViewLayout(event: LayoutChangeEvent): void;
  fieldEvents: FieldEvents;
}

/** Keeps a focused field and its label in view when the keyboard shrinks the scroll view, which iOS does not do. */
export function useFieldScroll(scrollViewRef: RefObject<ScrollView | null>): FieldScroll {
  const fieldLayoutRef = useRef<LayoutRectangle | null>(null);
  const isFocusedRef = useRef(false);

  return {
    onScrollViewLayout({ nativeEvent }) {
      if (isFocusedRef.current && fieldLayoutRef.current !== null) {
        const { y, height } = fieldLayoutRef.current;
        const topMargin = Math.max(0, (nativeEvent.layout.height - height) / 2);
        scrollViewRef.current?.scrollTo({ y: Math.max(0, y - topMargin) });
      }
    },
    fieldEvents: {
      onLayout({ nativeEvent }) {
        fieldLayoutRef.current = nativeEvent.layout;
      },
      onFocus() {
        isFocusedRef.current = true;
      },
      onBlur() {
        isFocusedRef.current = false;
      },
    },
  };
}
