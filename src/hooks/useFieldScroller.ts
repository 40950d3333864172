import { useEffect, useState } from 'react';
import {
  Keyboard,
  type LayoutChangeEvent,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
  type ScrollView,
  type View,
} from 'react-native';

const FIELD_MARGIN = 16;

interface Bounds {
  top: number;
  bottom: number;
}

/**
 * Scrolls a form's fields into view. `FormScreen` connects the scroll view, and `FieldFrame` registers each field.
 * On a phone an input stays focused while the user scrolls away and presses other controls, so only the keyboard
 * and the growth of that input scroll back to it.
 */
export interface FieldScroller {
  setScrollView: (scrollView: ScrollView | null) => void;
  setContentView: (view: View | null) => void;
  setFieldView: (fieldName: string, view: View | null) => void;
  handleScroll: (event: NativeSyntheticEvent<NativeScrollEvent>) => void;
  /** Keeps the focused field visible when the keyboard shrinks the scroll view. */
  handleLayout: (event: LayoutChangeEvent) => void;
  /** Keeps the focused field visible when it grows. */
  handleFieldLayout: (fieldName: string, event: LayoutChangeEvent) => void;
  setFocusedField: (fieldName: string | null) => void;
  revealFocusedField: () => void;
  /** Scrolls to the topmost of `fieldNames`. */
  revealFirstField: (fieldNames: readonly string[]) => void;
}

function createFieldScroller(): FieldScroller {
  const fieldViews = new Map<string, View | null>();
  const fieldHeights = new Map<string, number>();
  let scrollView: ScrollView | null = null;
  let contentView: View | null = null;
  let focusedField: string | null = null;
  let scrollOffset = 0;
  let viewportHeight = 0;

  function measureField(fieldName: string): Promise<Bounds | null> {
    return new Promise((resolve) => {
      const view = fieldViews.get(fieldName);
      if (!view || contentView === null) return resolve(null);
      view.measureLayout(
        contentView,
        (_left, top, _width, height) =>
          resolve({ top: top - FIELD_MARGIN, bottom: top + height + FIELD_MARGIN }),
        () => resolve(null),
      );
    });
  }

  async function revealFocusedField(): Promise<void> {
    const bounds = focusedField === null ? null : await measureField(focusedField);
    if (bounds === null) return;
    const offset = Math.min(bounds.top, Math.max(scrollOffset, bounds.bottom - viewportHeight));
    if (offset !== scrollOffset) scrollView?.scrollTo({ y: offset });
  }

  async function revealFirstField(fieldNames: readonly string[]): Promise<void> {
    // An error message that enlarges the focused field must not undo this scroll.
    focusedField = null;
    const tops = (await Promise.all(fieldNames.map(measureField))).flatMap((bounds) => bounds?.top ?? []);
    if (tops.length > 0) scrollView?.scrollTo({ y: Math.min(...tops) });
  }

  return {
    setScrollView(view) {
      scrollView = view;
    },
    setContentView(view) {
      contentView = view;
    },
    setFieldView(fieldName, view) {
      fieldViews.set(fieldName, view);
    },
    handleScroll(event) {
      scrollOffset = event.nativeEvent.contentOffset.y;
    },
    handleLayout(event) {
      const { height } = event.nativeEvent.layout;
      const hasShrunk = height < viewportHeight;
      viewportHeight = height;
      if (hasShrunk) void revealFocusedField();
    },
    handleFieldLayout(fieldName, event) {
      const { height } = event.nativeEvent.layout;
      const hasGrown = height > (fieldHeights.get(fieldName) ?? 0);
      fieldHeights.set(fieldName, height);
      if (hasGrown && fieldName === focusedField) void revealFocusedField();
    },
    setFocusedField(fieldName) {
      focusedField = fieldName;
      void revealFocusedField();
    },
    revealFocusedField: () => void revealFocusedField(),
    revealFirstField: (fieldNames) => void revealFirstField(fieldNames),
  };
}

export function useFieldScroller(): FieldScroller {
  const [scroller] = useState(createFieldScroller);
  // iOS animates the shrinking of the scroll view and clamps an earlier `scrollTo` to the larger viewport.
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', scroller.revealFocusedField);
    return () => subscription.remove();
  }, [scroller]);
  return scroller;
}
