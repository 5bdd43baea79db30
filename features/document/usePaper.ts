import { useMemo, useState } from 'react';
import type { ScrollView, View } from 'react-native';
import { blocksOf } from '@/domain/document/blocks';
import { parseDocument } from '@/domain/document/parseDocument';

declare module 'react-native' {
  interface ScrollView {
    /** Phones and the web both have it, but React Native's types leave it out. */
    getInnerViewRef(): View;
  }
}

export const SIGNATURE_LINES = 'signature lines';

/** A body ready to be drawn by `Paper`. Give `attachScroller` to the page as its `scrollRef`. */
export function usePaper(body: string) {
  const [scroller, attachScroller] = useState<ScrollView | null>(null);
  const paper = useMemo(() => {
    const document = parseDocument(body);
    return { document, blocks: blocksOf(document), anchors: new Map<string, View | null>() };
  }, [body]);

  /** Scrolls to a section, by its id. */
  function jumpTo(id: string) {
    if (!scroller) return;
    paper.anchors
      .get(id)
      ?.measureLayout(scroller.getInnerViewRef(), (_, y) => scroller.scrollTo({ y, animated: false }));
  }

  return { paper, attachScroller, jumpTo };
}

export type PaperContent = ReturnType<typeof usePaper>['paper'];
