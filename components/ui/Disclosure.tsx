import { useState, type ReactNode } from 'react';
import { layout } from '@/constants/tokens';
import { Icon } from './Icon';
import { Row, Stack } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  title: string;
  initiallyOpen?: boolean;
  children: ReactNode;
}

export function Disclosure({ title, initiallyOpen = false, children }: Props) {
  const [open, setOpen] = useState(initiallyOpen);
  return (
    <Stack gap="xs">
      <Touchable aria-expanded={open} onPress={() => setOpen(!open)}>
        <Row style={{ minHeight: layout.touchTarget }}>
          <Text weight="semibold" grow>
            {title}
          </Text>
          <Icon name={open ? 'chevron-up' : 'chevron-down'} size={18} />
        </Row>
      </Touchable>
      {open && <Stack gap="lg">{children}</Stack>}
    </Stack>
  );
}
