import type { IconName } from '../ui/Icon';

type FilledIcon<Name = IconName> = Name extends `${infer Filled}-outline` ? Filled : never;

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
