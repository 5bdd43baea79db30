import type { AuditEvent } from './records';

const quoting = (reason: string) => (reason ? `: “${reason}”` : '');

const WORDS: Record<AuditEvent['type'], (event: AuditEvent) => string> = {
  sent: ({ name }) => `${name} froze the document and sent it for signature`,
  link_mailed: ({ name, email }) => `Signing link e-mailed to ${name} at ${email}`,
  not_delivered: ({ name, email }) => `E-mail to ${name} at ${email} was not delivered`,
  reminded: ({ name }) => `Reminder requested for ${name}`,
  address_corrected: ({ name, email, detail }) => `Address of ${name} changed from ${detail} to ${email}`,
  viewed: ({ name }) => `${name} opened the document`,
  consented: ({ name }) => `${name} agreed to electronic records and signatures`,
  signed: ({ name }) => `${name} signed`,
  declined: ({ name, detail }) => `${name} declined${quoting(detail)}`,
  voided: ({ name, detail }) => `${name} voided the request${quoting(detail)}`,
  expired: () => 'The request expired',
  completed: () => 'Everyone has signed',
  pdf_made: () => 'The signed PDF was made',
  copy_mailed: ({ name, email }) => `Signed copy e-mailed to ${name} at ${email}`,
};

export const describeEvent = (event: AuditEvent) => WORDS[event.type](event);
