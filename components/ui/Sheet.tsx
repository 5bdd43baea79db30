import { useId, useLayoutEffect } from 'react';
import { Overlays } from './Overlays';
import { confirmDiscard, registerSheet } from './overlayStore';
import { SheetFrame, type SheetFrameProps } from './SheetFrame';

interface Props extends SheetFrameProps {
  visible?: boolean;
  /** Asks before closing, since what was typed would be lost. */
  dirty?: boolean;
}

export function Sheet({ visible = true, dirty, onClose, ...frame }: Props) {
  const id = useId();
  useLayoutEffect(() => (visible ? registerSheet(id) : undefined), [id, visible]);

  async function close() {
    if (!dirty || (await confirmDiscard())) onClose();
  }

  return visible && <SheetFrame {...frame} onClose={() => void close()} above={<Overlays sheetId={id} />} />;
}
