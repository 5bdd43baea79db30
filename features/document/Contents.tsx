import { useState } from 'react';
import { IconButton, ListRow, Sheet, Stack } from '@/components/ui';
import type { PaperContent } from './usePaper';

/** A button that lists a lease's sections to jump by. */
export function Contents({ paper, jumpTo }: { paper: PaperContent; jumpTo: (id: string) => void }) {
  const [open, setOpen] = useState(false);
  const headings = paper.blocks.filter((block) => block.kind === 'heading');
  if (headings.length === 0) return null;

  function choose(id: string) {
    setOpen(false);
    jumpTo(id);
  }

  return (
    <>
      <IconButton icon="list-outline" label="Contents" onPress={() => setOpen(true)} />
      <Sheet visible={open} title="Contents" onClose={() => setOpen(false)}>
        <Stack gap="none">
          {headings.map(({ id, text }) => (
            <ListRow key={id} title={text} onPress={() => choose(id)} />
          ))}
        </Stack>
      </Sheet>
    </>
  );
}
