import { useState } from 'react';
import { layout } from '@/constants/tokens';
import { present, useAction, type MenuItem, type Sparse } from './action';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Row, Stack } from './Layout';
import { Sheet } from './Sheet';
import { Text } from './Text';
import { Touchable } from './Touchable';

function MenuRow({ item, onChosen }: { item: MenuItem; onChosen: () => void }) {
  const { press, unavailable } = useAction(item);
  const tone = item.destructive ? 'danger' : undefined;

  function choose() {
    onChosen();
    press();
  }

  return (
    <Touchable disabled={unavailable} onPress={choose}>
      <Row gap="md" style={{ minHeight: layout.control, opacity: unavailable ? 0.45 : 1 }}>
        {item.icon && <Icon name={item.icon} size={22} tone={tone} />}
        <Text variant="subheading" weight="medium" tone={tone}>
          {item.label}
        </Text>
      </Row>
    </Touchable>
  );
}

interface Props {
  label?: string;
  items: Sparse<MenuItem>;
  color?: string;
  fill?: string;
}

export function ActionMenu({ label = 'More actions', items, ...look }: Props) {
  const [open, setOpen] = useState(false);
  const close = () => setOpen(false);
  const offered = present(items);
  if (offered.length === 0) return null;
  return (
    <>
      <IconButton {...look} icon="ellipsis-horizontal" label={label} onPress={() => setOpen(true)} />
      <Sheet visible={open} title={label} onClose={close}>
        <Stack gap="none">
          {offered.map((item) => (
            <MenuRow key={item.label} item={item} onChosen={close} />
          ))}
        </Stack>
      </Sheet>
    </>
  );
}
