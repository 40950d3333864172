import { useState } from 'react';
import type {
  LayoutChangeEvent,
  NativeScrollEvent,
  NativeSyntheticEvent,
  ScrollView,
  View,
} from 'react-native';

const FIELD_MARGIN = 16;

interface Bounds {
  top: number;
  bottom: number;
}

/** Scrolls a form's fields into view. `FormScreen` connects the scroll view, and `FieldFrame` registers each field. */
export interface FieldScroller {
  setScrollView: (scrollView: ScrollView | null) => void;
  setContentView: (view: View | null) => void;
  setFieldView: (fieldName: string, view: View | null) => void;
  handleScroll: (event: NativeSyntheticEvent<NativeScrollEvent>) => void;
  /** Keeps the focused field visible when the keyboard shrinks the scroll view. */
  handleLayout: (event: LayoutChangeEvent) => void;
  setFocusedField: (fieldName: string | null) => void;
  /** Scrolls the focused field into view, for example after it has grown. */
  revealFocusedField: () => void;
  /** Scrolls to the topmost of `fieldNames`. */
  revealFirstField: (fieldNames: readonly string[]) => void;
}

function createFieldScroller(): FieldScroller {
  const fieldViews = new Map<string, View | null>();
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
      viewportHeight = event.nativeEvent.layout.height;
      void revealFocusedField();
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
  return useState(createFieldScroller)[0];
}
