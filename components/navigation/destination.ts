import type { IconName } from '../ui/Icon';

type FilledIcon = IconName extends infer Name
  ? Name extends `${infer Filled extends IconName}-outline`
    ? Filled
    : never
  : never;

export interface Destination {
  label: string;
  href: string;
  /** Drawn filled while the destination is in view, and in outline otherwise. */
  icon: FilledIcon;
  count?: number;
}

export interface NavigationProps {
  currentHref: string | undefined;
  onOpen: (href: string) => void;
}

export const iconOf = ({ icon }: Destination, current = false): IconName =>
  current ? icon : `${icon}-outline`;

export const spokenLabelOf = ({ label, count }: Destination) => (count ? `${label}, ${count} unread` : label);
