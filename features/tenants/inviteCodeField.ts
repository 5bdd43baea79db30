export const INVITE_CODE_FIELD = {
  label: 'Invite code',
  kind: 'code',
  placeholder: 'XXXXX-XXXXX',
  hint: 'It is in your invitation. If you have none, ask your manager.',
} as const;
