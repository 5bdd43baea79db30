import { Brand } from './Brand';
import { Stack } from './Layout';
import { PageFrame, type PageProps } from './PageFrame';
import { Heading, Text } from './Text';

/** A page for someone who came by a link and may have no account. */
export function PublicPage({ subtitle, children, ...page }: PageProps & { subtitle?: string }) {
  return (
    <PageFrame offlineNote="Connect to continue." {...page} header={<Brand />}>
      <Stack gap="xs">
        <Heading level={1}>{page.title}</Heading>
        {subtitle ? <Text tone="secondary">{subtitle}</Text> : null}
      </Stack>
      {children}
    </PageFrame>
  );
}
