import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { Text } from '@/components/ui';
import { fittedDrawing, type Mark } from '@/domain/signing/mark';
import { useScript } from '@/hooks/useDocumentFonts';

function TypedMark({ name, color }: { name: string; color: string }) {
  return (
    <Text color={color} align="left" style={[styles.typed, useScript()]}>
      {name}
    </Text>
  );
}

export function MarkView({ mark, color }: { mark: Mark; color: string }) {
  if (mark.kind === 'typed') return <TypedMark name={mark.name} color={color} />;
  const { frame, pen } = fittedDrawing(mark.path, { width: 200, height: 56 });
  return (
    <View role="img" aria-label="Drawn signature">
      <Svg {...frame}>
        <Path {...pen} stroke={color} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ typed: { fontSize: 30, lineHeight: 42 } });
