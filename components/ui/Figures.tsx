import type { Tone } from '@/constants/colors';
import { useScreenSize } from '@/hooks/useScreenSize';
import { present, type Sparse, type Target } from './action';
import { Card } from './Card';
import { Icon, IconBadge, type IconName } from './Icon';
import { Grid, Row, Stack } from './Layout';
import { Text, type TextTone } from './Text';

interface Figure {
  label: string;
  /** One line for each currency. */
  value: string;
  tone?: TextTone;
}

const getMaxLineLength = (values: string[]) =>
  Math.max(...values.flatMap((value) => value.split('\n')).map((line) => line.length));

/** An amount must never wrap, so the font size decreases as `lineLength` grows. */
function FigureValue({ value, tone, lineLength }: Omit<Figure, 'label'> & { lineLength: number }) {
  const { isNarrow, isSingleColumn, isWide } = useScreenSize();
  const characterCapacity = isWide || isSingleColumn ? 13 : isNarrow ? 8 : 11;
  const excess = lineLength - characterCapacity;
  const variant = excess <= 0 ? 'heading' : excess <= 2 ? 'subheading' : excess <= 3 ? 'body' : 'small';
  return (
    <Text variant={variant} weight="bold" tone={tone} numeric>
      {value}
    </Text>
  );
}

interface TileProps extends Figure, Target {
  icon: IconName;
  tone?: Tone;
  hint?: string;
}

export function FigureTile({ icon, tone, label, value, hint, ...target }: TileProps) {
  return (
    <Card grow {...target}>
      <Row justify="between" align="start">
        <IconBadge icon={icon} tone={tone} size={36} />
        {(target.href ?? target.onPress) && <Icon name="chevron-forward" size={16} tone="muted" />}
      </Row>
      <Stack gap="none">
        <Text variant="small" weight="medium" tone="secondary">
          {label}
        </Text>
        <FigureValue value={value} lineLength={getMaxLineLength([value])} />
        {hint ? (
          <Text variant="small" tone="secondary">
            {hint}
          </Text>
        ) : null}
      </Stack>
    </Card>
  );
}

export function FigureStrip({ figures }: { figures: Sparse<Figure> }) {
  const visibleFigures = present(figures);
  const lineLength = getMaxLineLength(visibleFigures.map(({ value }) => value));
  const fitOneLine = visibleFigures.length <= 3 && lineLength <= 6;
  return (
    <Card>
      <Grid
        gap="lg"
        columns={fitOneLine ? visibleFigures.length : 2}
        wideColumns={Math.min(visibleFigures.length, 4)}
      >
        {visibleFigures.map(({ label, ...figure }) => (
          <Stack key={label} role="group" aria-label={label} gap="none">
            <Text variant="small" weight="medium" tone="secondary">
              {label}
            </Text>
            <FigureValue {...figure} lineLength={lineLength} />
          </Stack>
        ))}
      </Grid>
    </Card>
  );
}
