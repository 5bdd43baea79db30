import { Page, StyleSheet, Text, View } from '@react-pdf/renderer';
import type { ReactNode } from 'react';
import { BrandMark } from './BrandMark';
import { INK } from './ink';
import type { Fonts } from './render';
import type { PdfSheet } from './sheet';

interface FrameProps extends Pick<PdfSheet, 'paper' | 'landscape' | 'footer'> {
  /** Printed opposite the brand on every page. */
  header: string;
  fonts: Fonts;
  children: ReactNode;
}

const PAPER_POINTS = { LETTER: { short: 612, long: 792 }, A4: { short: 595.28, long: 841.89 } };

const getSideMargin = (landscape?: boolean) => (landscape ? 40 : 60);

export const getContentWidth = ({ paper, landscape }: Pick<PdfSheet, 'paper' | 'landscape'>) =>
  PAPER_POINTS[paper][landscape ? 'long' : 'short'] - 2 * getSideMargin(landscape);

/** Branded pages that content flows through. */
export function Frame({ paper, landscape, header, footer, fonts, children }: FrameProps) {
  return (
    <Page
      size={paper}
      orientation={landscape ? 'landscape' : 'portrait'}
      style={[styles.page, { fontFamily: fonts.sans, paddingHorizontal: getSideMargin(landscape) }]}
      layout={({ children: content, pageNumber, totalPages }) => (
        <>
          <View style={styles.header}>
            <BrandMark />
            <Text style={styles.brand}>Leasemoor</Text>
            <Text style={styles.running}>{header}</Text>
          </View>
          <View style={styles.content}>{content}</View>
          <View style={styles.footer}>
            <Text style={styles.footnote}>{footer}</Text>
            <Text>{`Page ${pageNumber} of ${totalPages}`}</Text>
          </View>
        </>
      )}
    >
      {children}
    </Page>
  );
}

const styles = StyleSheet.create({
  page: { paddingTop: 36, paddingBottom: 30, fontSize: 9.5, color: INK.text },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingBottom: 8,
    marginBottom: 22,
    borderBottom: `1 solid ${INK.gold}`,
  },
  content: { flexGrow: 1 },
  brand: { fontSize: 12, fontWeight: 700, color: INK.navy },
  running: {
    flex: 1,
    textAlign: 'right',
    fontSize: 8.5,
    color: INK.muted,
  },
  footer: { flexDirection: 'row', gap: 16, marginTop: 18, fontSize: 7, color: INK.muted },
  footnote: { flex: 1 },
});
