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
const STEP_COUNT = 4;
const MAX_BAR_WIDTH = 44;
const MIN_LABEL_WIDTH = 32;

/** Returns a round axis step that covers `valueRange` in at most `STEP_COUNT` steps. */
function getAxisStep(valueRange: number) {
  const exactStep = (valueRange || 100) / STEP_COUNT;
  const power = 10 ** Math.floor(Math.log10(exactStep));
  return power * ([1, 2, 2.5, 5].find((multiple) => multiple * power >= exactStep) ?? 10);
}

// Hermes has no compact number notation.
function formatCompact(value: number) {
  const [divisor, suffix] =
    Math.abs(value) >= 1e6 ? [1e6, 'M'] : Math.abs(value) >= 1e3 ? [1e3, 'k'] : [1, ''];
  return `${Number((value / divisor).toFixed(2))}${suffix}`;
}

export function Bars({ width, height, groups }: Props) {
  const { colors, fonts } = useTheme();
  const values = groups.flatMap(({ bars }) => bars.map(({ value }) => value));
  const [minValue, maxValue] = [Math.min(0, ...values), Math.max(0, ...values)];
  const step = getAxisStep(maxValue - minValue);
  const [stepsBelow, stepsAbove] = [Math.ceil(-minValue / step), Math.max(1, Math.ceil(maxValue / step))];

  const groupWidth = (width - AXIS_WIDTH) / groups.length;
  const barsInGroup = values.length / groups.length;
  const barWidth = Math.min(MAX_BAR_WIDTH, (groupWidth * 0.7) / barsInGroup);
  const gap = groupWidth - barWidth * barsInGroup;
  const labelInterval = Math.ceil(MIN_LABEL_WIDTH / groupWidth);
  const barData = groups.flatMap(({ bars }) =>
    bars.map(({ value, color }, index) => ({
      value,
      frontColor: color,
      spacing: index === bars.length - 1 ? gap : 0,
    })),
  );
  // BarChart applies `initialSpacing` in two nested containers, so an empty bar provides the offset instead.
  const leadingSpacer = { value: 0, barWidth: gap / 2, spacing: 0 };

  return (
    <View>
      <BarChart
        data={[leadingSpacer, ...barData]}
        width={width - AXIS_WIDTH}
        stepHeight={height / (stepsAbove + stepsBelow)}
        stepValue={step}
        maxValue={step * stepsAbove}
        noOfSections={stepsAbove}
        noOfSectionsBelowXAxis={stepsBelow}
        barWidth={barWidth}
        initialSpacing={0}
        endSpacing={0}
        barBorderTopLeftRadius={3}
        barBorderTopRightRadius={3}
        yAxisLabelWidth={AXIS_WIDTH}
        yAxisThickness={0}
        yAxisTextStyle={[typeScale.caption, fonts.medium, { color: colors.secondary }]}
        formatYLabel={(label) => formatCompact(Number(label))}
        xAxisColor={colors.inputBorder}
        xAxisLabelsHeight={0}
        rulesColor={colors.track}
        rulesType="solid"
        disablePress
        disableScroll
      />
      <Row gap="none" style={{ marginLeft: AXIS_WIDTH - (groupWidth * (labelInterval - 1)) / 2 }}>
        {groups
          .filter((_, index) => index % labelInterval === 0)
          .map(({ label }, index) => (
            <Text
              key={index}
              variant="caption"
              tone="secondary"
              align="center"
              style={{ width: groupWidth * labelInterval, flexShrink: 0 }}
            >
              {label}
            </Text>
          ))}
      </Row>
    </View>
  );
}
