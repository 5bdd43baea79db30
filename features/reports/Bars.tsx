import { View } from 'react-native';
import { BarChart } from 'react-native-gifted-charts';
import { Row, Text } from '@/components/ui';
import { typeScale } from '@/constants/tokens';
import { useTheme } from '@/hooks/useTheme';

interface Props {
  width: number;
  height: number;
  groups: { label: string; bars: { value: number; color: string }[] }[];
}

const AXIS_WIDTH = 40;
const STEPS = 4;
const WIDEST_BAR = 44;
const LEAST_LABEL_WIDTH = 32;

/** The round number that spans `size` in about four steps. */
function stepFor(size: number) {
  const rough = (size || 100) / STEPS;
  const power = 10 ** Math.floor(Math.log10(rough));
  return power * ([1, 2, 2.5, 5].find((multiple) => multiple * power >= rough) ?? 10);
}

// Hermes has no compact number notation.
function compact(value: number) {
  const [divisor, suffix] =
    Math.abs(value) >= 1e6 ? [1e6, 'M'] : Math.abs(value) >= 1e3 ? [1e3, 'k'] : [1, ''];
  return `${Number((value / divisor).toFixed(2))}${suffix}`;
}

export default function Bars({ width, height, groups }: Props) {
  const { colors, fonts } = useTheme();
  const values = groups.flatMap(({ bars }) => bars.map(({ value }) => value));
  const [lowest, highest] = [Math.min(0, ...values), Math.max(0, ...values)];
  const step = stepFor(highest - lowest);
  const [stepsBelow, stepsAbove] = [Math.ceil(-lowest / step), Math.max(1, Math.ceil(highest / step))];

  const slot = (width - AXIS_WIDTH) / groups.length;
  const barsInGroup = values.length / groups.length;
  const barWidth = Math.min(WIDEST_BAR, (slot * 0.7) / barsInGroup);
  const gap = slot - barWidth * barsInGroup;
  const labelEvery = Math.ceil(LEAST_LABEL_WIDTH / slot);

  return (
    <View>
      <BarChart
        data={groups.flatMap(({ bars }) =>
          bars.map(({ value, color }, at) => ({
            value,
            frontColor: color,
            spacing: at === bars.length - 1 ? gap : 0,
          })),
        )}
        width={width - AXIS_WIDTH}
        stepHeight={height / (stepsAbove + stepsBelow)}
        stepValue={step}
        maxValue={step * stepsAbove}
        noOfSections={stepsAbove}
        noOfSectionsBelowXAxis={stepsBelow}
        barWidth={barWidth}
        initialSpacing={gap / 2}
        endSpacing={0}
        barBorderTopLeftRadius={3}
        barBorderTopRightRadius={3}
        yAxisLabelWidth={AXIS_WIDTH}
        yAxisThickness={0}
        yAxisTextStyle={[typeScale.caption, fonts.medium, { color: colors.secondary }]}
        formatYLabel={(label) => compact(Number(label))}
        xAxisColor={colors.inputBorder}
        xAxisLabelsHeight={0}
        rulesColor={colors.track}
        rulesType="solid"
        disablePress
        disableScroll
      />
      <Row gap="none" style={{ marginLeft: AXIS_WIDTH - (slot * (labelEvery - 1)) / 2 }}>
        {groups
          .filter((_, at) => at % labelEvery === 0)
          .map(({ label }, at) => (
            <Text
              key={at}
              variant="caption"
              tone="secondary"
              align="center"
              style={{ width: slot * labelEvery, flexShrink: 0 }}
            >
              {label}
            </Text>
          ))}
      </Row>
    </View>
  );
}
