import { router, type Href } from 'expo-router';
import { useRef, useState } from 'react';
import { useOnline } from '@/hooks/useOnline';
import type { IconName } from './Icon';
import { toast } from './overlayStore';

export interface Target {
  onPress?: () => unknown;
  href?: Href;
}

export interface Action extends Target {
  label: string;
  icon?: IconName;
  disabled?: boolean;
  /** Disables the action while the device is offline. */
  needsConnection?: boolean;
}

export interface MenuItem extends Action {
  destructive?: boolean;
}

/** A list in which `condition && item` may stand. */
export type Sparse<Item> = readonly (Item | false | null | undefined)[];

export const present = <Item>(items: Sparse<Item> = []) =>
  items.filter((item): item is Item => Boolean(item));

/** Does what a target says. Returns a promise only while work goes on; a failure is shown as a toast. */
export function activate({ onPress, href }: Target): Promise<unknown> | undefined {
  const result = onPress?.();
  if (href) router.navigate(href);
  return result instanceof Promise ? result.catch(toast.error) : undefined;
}

/** Runs an action one press at a time. */
export function useAction(action: Omit<Action, 'label'>) {
  const online = useOnline();
  const [working, setWorking] = useState(false);
  // A second tap can arrive before the state above has been rendered.
  const underWay = useRef(false);

  function press() {
    if (underWay.current) return;
    const work = activate(action);
    if (!work) return;
    underWay.current = true;
    setWorking(true);
    void work.finally(() => {
      underWay.current = false;
      setWorking(false);
    });
  }

  return { press, working, unavailable: Boolean(action.disabled || (action.needsConnection && !online)) };
}
