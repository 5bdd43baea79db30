import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Grid } from '@/components/ui';
import { radius, shadow, space } from '@/constants/tokens';
import { signatureLines, type Signatory } from '@/domain/signing/signatureLines';
import { useSerif } from '@/hooks/useDocumentFonts';
import { useScreenSize } from '@/hooks/useScreenSize';
import { useTheme } from '@/hooks/useTheme';
import { PaperBlock } from './PaperBlock';
import { PaperSignature } from './PaperSignature';
import { SIGNATURE_LINES, type PaperContent } from './usePaper';

interface TextProps {
  paper: PaperContent;
  /** A control beside the heading of the section with this id. */
  besideHeading?: (id: string) => ReactNode;
}

interface Props extends TextProps {
  signatories?: readonly Signatory[];
  /** A control on one signer's empty line. */
  onLine?: { signerId: string; control: ReactNode };
}

// A long lease is hundreds of blocks, which should not be drawn again whenever its page changes.
const PaperText = memo(function PaperText({ paper, besideHeading }: TextProps) {
  const serif = useSerif();
  return paper.blocks.map((block, index) =>
    block.kind === 'heading' ? (
      <View key={index} ref={(view) => void paper.anchors.set(block.id, view)} style={styles.heading}>
        <PaperBlock block={block} serif={serif} />
        {besideHeading?.(block.id)}
      </View>
    ) : (
      <PaperBlock key={index} block={block} serif={serif} />
    ),
  );
});

/** A lease as a page of paper, with its signature lines. */
export function Paper({ paper, besideHeading, signatories = [], onLine }: Props) {
  const { colors } = useTheme();
  const { isWide } = useScreenSize();
  return (
    <View
      role="article"
      style={[
        styles.page,
        isWide && styles.wide,
        { backgroundColor: colors.input, borderColor: colors.border },
      ]}
    >
      <PaperText paper={paper} besideHeading={besideHeading} />
      <View ref={(view) => void paper.anchors.set(SIGNATURE_LINES, view)} style={styles.signatures}>
        <Grid gap="xl">
          {signatureLines(paper.document.signatures, signatories).map((line, index) => (
            <PaperSignature key={index} line={line}>
              {line.signerId === onLine?.signerId && onLine.control}
            </PaperSignature>
          ))}
        </Grid>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  page: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: 780,
    gap: space.md,
    padding: space.lg,
    borderWidth: 1,
    borderRadius: radius.sm,
    boxShadow: shadow.card,
  },
  wide: { padding: 48 },
  heading: { flexDirection: 'row', alignItems: 'center', paddingTop: space.md },
  signatures: { paddingVertical: space.md },
});
