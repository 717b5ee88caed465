import { useState } from 'react';
import type { ScrollView, ScrollViewProps, TextInput, View } from 'react-native';

import { SPACE } from '@/constants/tokens';
import { clamp } from '@/lib/numbers';

export interface RowFocus {
  /** For the scroll view, and for the one view inside it. */
  listProps: ScrollViewProps & { ref: (list: ScrollView | null) => void };
  contentProps: { ref: (content: View | null) => void; collapsable: false };
  attach: (number: number, input: TextInput | null) => void;
  /** Scrolls just far enough to show the focused row and the one after it. */
  reveal: () => void;
  focus: (number: number) => void;
  /** After the last row, puts the keyboard away. */
  focusAfter: (number: number) => void;
}

function createRowFocus(): RowFocus {
  const inputs = new Map<number, TextInput>();
  let list: ScrollView | null = null;
  let content: View | null = null;
  let offset = 0;
  let room = 0;

  function reveal(): void {
    const focused = [...inputs.values()].find((input) => input.isFocused());
    if (!content || room === 0) return;
    focused?.measureLayout(content, (_left, top, _width, height) => {
      const y = clamp(offset, top + 2 * (height + SPACE.sm) - room, top - SPACE.sm);
      if (y !== offset) list?.scrollTo({ y, animated: false });
    });
  }

  return {
    listProps: {
      ref: (view) => void (list = view),
      scrollEventThrottle: 16,
      onScroll: (event) => void (offset = event.nativeEvent.contentOffset.y),
      onContentSizeChange: reveal,
      // The list shrinks as the keyboard opens.
      onLayout(event) {
        room = event.nativeEvent.layout.height;
        reveal();
      },
    },
    contentProps: { ref: (view) => void (content = view), collapsable: false },
    attach: (number, input) => void (input ? inputs.set(number, input) : inputs.delete(number)),
    reveal,
    focus: (number) => inputs.get(number)?.focus(),
    focusAfter(number) {
      const next = inputs.get(Math.min(...[...inputs.keys()].filter((other) => other > number)));
      if (next) next.focus();
      else inputs.get(number)?.blur();
    },
  };
}

/** Moves the cursor down a sheet and keeps it above the keyboard, without redrawing any row. */
export function useRowFocus(): RowFocus {
  return useState(createRowFocus)[0];
}
