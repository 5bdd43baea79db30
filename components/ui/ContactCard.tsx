import { openLink } from '@/lib/openLink';
import { Avatar } from './Avatar';
import { Button, ButtonRow } from './Button';
import { Card } from './Card';
import { IconButton } from './IconButton';
import { Row, Stack } from './Layout';
import { Text } from './Text';

interface Person {
  name: string;
  email: string;
  phone: string;
}

// An extension or a note may follow the number, and must not be dialled as part of it.
const dialable = (phone: string) =>
  /\+?\(?\d[\d\s().\u2010-\u2015-]*/.exec(phone)?.[0].replace(/\(0\)|[^\d+]/g, '') ?? '';
const call = (phone: string) => openLink(`tel:${dialable(phone)}`);
const write = (email: string) => openLink(`mailto:${email.split('@').map(encodeURIComponent).join('@')}`);

export function ContactButtons({ person: { name, email, phone } }: { person: Person }) {
  return (
    <>
      {phone ? (
        <IconButton icon="call-outline" tone="info" label={`Call ${name}`} onPress={() => call(phone)} />
      ) : null}
      {email ? (
        <IconButton icon="mail-outline" tone="info" label={`Write to ${name}`} onPress={() => write(email)} />
      ) : null}
    </>
  );
}

export function ContactCard({
  person: { name, email, phone },
  address = '',
}: {
  person: Person;
  address?: string;
}) {
  return (
    <Card gap="lg">
      <Row gap="md">
        <Avatar name={name} size={56} />
        <Stack gap="none" grow>
          <Text variant="subheading">{name}</Text>
          <Text tone="secondary" selectable>
            {[email, phone, address].filter(Boolean).join('\n') || 'No contact details yet'}
          </Text>
        </Stack>
      </Row>
      {phone || email ? (
        <ButtonRow>
          {phone ? (
            <Button
              compact
              variant="secondary"
              icon="call-outline"
              label="Call"
              onPress={() => call(phone)}
            />
          ) : null}
          {email ? (
            <Button
              compact
              variant="secondary"
              icon="mail-outline"
              label="Write"
              onPress={() => write(email)}
            />
          ) : null}
        </ButtonRow>
      ) : null}
    </Card>
  );
}
