import { useRef, useState } from 'react';
import { StyleSheet, View, type GestureResponderEvent, type ViewStyle } from 'react-native';
import Svg, { Line, Path } from 'react-native-svg';
import { radius } from '@/constants/tokens';
import { DRAWING, penStep } from '@/domain/signing/mark';
import { useTheme } from '@/hooks/useTheme';

interface Props {
  path: string;
  onDraw: (step: string) => void;
  onPenDown: (down: boolean) => void;
}

const BASELINE = DRAWING.height * 0.78;
/** Keeps a browser from scrolling or selecting under the finger. */
const STILL = { touchAction: 'none', userSelect: 'none' } as ViewStyle;

export function SignaturePad({ path, onDraw, onPenDown }: Props) {
  const { colors } = useTheme();
  const [scale, setScale] = useState(1);
  // Android reports a touch's location within whichever view is under it, so strokes go by the page.
  const corner = useRef({ x: 0, y: 0 });

  function draw(command: 'M' | 'L', { nativeEvent: { pageX, pageY } }: GestureResponderEvent) {
    onDraw(
      penStep(command, { x: (pageX - corner.current.x) * scale, y: (pageY - corner.current.y) * scale }),
    );
  }

  function begin(event: GestureResponderEvent) {
    const { pageX, pageY, locationX, locationY } = event.nativeEvent;
    corner.current = { x: pageX - locationX, y: pageY - locationY };
    onPenDown(true);
    draw('M', event);
  }

  return (
    <View
      role="img"
      aria-label="Signature pad"
      onLayout={({ nativeEvent }) => setScale(DRAWING.width / nativeEvent.layout.width)}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={begin}
      onResponderMove={(event) => draw('L', event)}
      onResponderRelease={() => onPenDown(false)}
      onResponderTerminate={() => onPenDown(false)}
      style={[styles.pad, STILL, { backgroundColor: colors.paper, borderColor: colors.inputBorder }]}
    >
      <Svg width="100%" height="100%" viewBox={`0 0 ${DRAWING.width} ${DRAWING.height}`}>
        <Line
          x1={32}
          x2={DRAWING.width - 32}
          y1={BASELINE}
          y2={BASELINE}
          stroke={colors.gold}
          strokeWidth={2}
        />
        <Path
          d={path}
          fill="none"
          stroke={colors.ink}
          strokeWidth={4}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  pad: {
    aspectRatio: DRAWING.width / DRAWING.height,
    borderWidth: 1,
    borderRadius: radius.md,
    pointerEvents: 'box-only',
  },
});
