import type { ErrorWords } from '../errors/words';

export const signingErrors = {
  signing_link_dead:
    'This link no longer works. If a newer e-mail was sent to you, use the link in that one.',
  not_your_turn: ({ name }) => `${name} signs first. We will e-mail you when it is your turn.`,
  request_voided: 'This signature request was canceled, so the lease can no longer be signed.',
  request_expired: 'This signature request has expired. The lease has to be sent again.',
  request_completed: 'Everyone has already signed this lease.',
  already_signed: ({ name }) => `${name} has already signed.`,
  hash_mismatch: 'The document does not match the version that was sent, so signing is blocked.',
  nothing_to_sign: 'This lease is not waiting for your signature.',
  not_sendable: 'Only a draft can be sent for signature.',
  newer_version: 'This lease has been edited since you opened it. Review the latest version before sending.',
  version_already_out: 'This version is already out for signature.',
  replaces_request: ({ number }) =>
    `Version ${number} is out for signature. Confirm voiding it to send this one.`,
  unit_taken: ({ tenants, dates }) => `This overlaps the lease with ${tenants}, which runs ${dates}.`,
  unprintable: ({ characters, place }) =>
    `The signed PDF cannot print ${characters} in ${place}. Remove or respell that part.`,
  own_address: ({ name }) => `Enter an address that belongs to ${name}. Their signing link cannot go to you.`,
  reminded_recently: ({ name }) => `${name} was reminded less than an hour ago.`,
  no_signed_copy: 'This lease was not signed in Leasemoor, so there is no signed PDF.',
} satisfies ErrorWords;
