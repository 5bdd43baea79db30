import { PageFrame, type PageProps } from './PageFrame';
import { ScreenHeader, type HeaderProps } from './ScreenHeader';

export type ScreenProps = PageProps & HeaderProps;

export function Screen(props: ScreenProps) {
  return <PageFrame {...props} header={<ScreenHeader {...props} />} />;
}
