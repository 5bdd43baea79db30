import type { ReactNode } from 'react';
import { Icon } from '../ui/Icon';
import { Row, Stack } from '../ui/Layout';
import { Text } from '../ui/Text';
import type { Labelled } from './field';

export function FieldError({ error }: Pick<Labelled, 'error'>) {
  if (!error) return null;
  return (
    <Row role="alert" gap="xs" align="start">
      <Icon name="alert-circle" size={18} tone="danger" />
      <Text variant="small" weight="medium" tone="danger">
        {error}
      </Text>
    </Row>
  );
}

export function FieldFrame({ label, hint, error, optional, children }: Labelled & { children: ReactNode }) {
  return (
    <Stack style={{ gap: 6 }}>
      <Row justify="between" align="baseline">
        <Text weight="semibold" grow>
          {label}
        </Text>
        {optional && (
          <Text variant="small" tone="secondary">
            Optional
          </Text>
        )}
      </Row>
      {children}
      <FieldError error={error} />
      {hint ? (
        <Text variant="small" tone="secondary">
          {hint}
        </Text>
      ) : null}
    </Stack>
  );
}
