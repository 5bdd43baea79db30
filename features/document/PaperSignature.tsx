import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Stack, Text } from '@/components/ui';
import { space } from '@/constants/tokens';
import type { SignatureLine } from '@/domain/signing/signatureLines';
import { useFormat } from '@/hooks/useFormat';
import { useTheme } from '@/hooks/useTheme';
import { MarkView } from './MarkView';

export function PaperSignature({ line, children }: { line: SignatureLine; children?: ReactNode }) {
  const { colors } = useTheme();
  const format = useFormat();
  const details = [line.capacity, line.signedAt && `Signed ${format.instant(line.signedAt)}`].filter(Boolean);
  return (
    <Stack gap="none">
      <Text variant="small" weight="semibold" tone="gold">
        {line.label}
      </Text>
      <Stack justify="end" style={[styles.line, { borderColor: colors.text }]}>
        {line.mark ? <MarkView mark={line.mark} color={colors.primary} /> : children}
      </Stack>
      <Text weight="semibold" align="left">
        {line.name}
      </Text>
      {details.map((detail) => (
        <Text key={detail} variant="small" tone="secondary">
          {detail}
        </Text>
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({
  line: { minHeight: 56, paddingVertical: space.xs, marginBottom: space.xs, borderBottomWidth: 1 },
});
