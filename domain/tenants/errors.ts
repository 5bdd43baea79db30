import type { ErrorWords } from '../errors/words';

export const tenantsErrors = {
  invite_not_valid:
    'That invite code is wrong, used or expired. Check it, or ask your manager for a new one.',
  own_invite: 'This code is for your own tenant. They enter it in an account of their own.',
  tenant_joined: 'This tenant has already joined.',
  tenant_has_no_email: 'Add an e-mail address first, or give the tenant a code.',
} satisfies ErrorWords;
