import { FieldFrame } from '@/components/forms';
import { Button, Row } from '@/components/ui';
import { services } from '@/lib/services';
import { PhotoStrip } from './PhotoStrip';
import { usePhotoActions } from './usePhotoActions';

interface Props {
  label: string;
  max: number;
  /** Media keys. The photos stay on the device until the outbox, or `storePhotos`, sends them. */
  value: readonly string[];
  onChange: (keys: string[]) => void;
}

export function PhotoField({ label, max, value, onChange }: Props) {
  const { actions, problem } = usePhotoActions(max - value.length, (keys) => onChange([...value, ...keys]));
  if (!services().media) return null;
  return (
    <FieldFrame
      label={label}
      optional
      error={problem}
      hint={max > 1 ? `${value.length} of ${max} added` : undefined}
    >
      <PhotoStrip photoKeys={value} onRemove={(key) => onChange(value.filter((other) => other !== key))} />
      <Row wrap>
        {actions.map((action) => (
          <Button key={action.label} {...action} variant="secondary" compact />
        ))}
      </Row>
    </FieldFrame>
  );
}
