import type { User } from '@/domain/account/records';

const ACCOUNT = {
  'Does it work without a connection?':
    'Screens you have opened stay readable. Messages, maintenance requests and cash or check entries wait on your device and are sent when you are back online. Paying, signing and AI need a connection.',
  'My sign-in link did not work':
    'A link works once, for 15 minutes. Ask for a new one, and look in your spam folder if it does not arrive.',
  'How do I get or delete my data?':
    'Both are in Settings. Before you confirm a deletion, you are shown what goes and what the law requires us to keep.',
};

/** For each role: topics, each with its questions and their answers. */
export const HELP: Record<User['role'], Record<string, Record<string, string>>> = {
  manager: {
    'Leases and signing': {
      'Is a generated lease legal advice?':
        'No. It is a starting point, built from your answers and the rules we hold for the place. Where we hold none, it says “not checked for this place”. Check local rules or ask an attorney before you sign.',
      'How do I change the rent or dates in a draft?':
        'Change the answers, not the text. The ledger bills from the answers of the version that was signed, so the two always agree.',
      'Can I edit a lease after sending it?':
        'The version you sent is frozen. An edit makes a new version, and the first stays out for signature until you void it or send the new one.',
      'I already have a signed lease':
        'Open the property and choose “Add an existing lease” from the unit’s menu, or import a spreadsheet from Properties. Billing starts from the date you choose.',
    },
    Rent: {
      'When is a late fee added?':
        'Once for each rent charge, after the grace days have passed. With rent due on the 1st and 5 days of grace, the 6th is on time and the fee comes on the 7th. If you later record a payment that arrived on time, the fee is withdrawn.',
      'I recorded a payment by mistake':
        'Open it in the ledger and reverse it. Nothing is erased: the correction is a dated entry with your reason.',
      'Why can’t my tenant pay online?':
        'They need to have accepted your invitation, and the property’s owner needs a payout account. See Tenants, and Payout accounts in Settings.',
      'Is a deposit counted as income?': 'No. It is held apart until you settle it at move-out.',
    },
    Tenants: {
      'Does a tenant need an account?':
        'No. They sign from their e-mail and are billed either way. Invite them from Tenants so that they can pay online, request repairs and message you.',
      'What can a tenant see?':
        'Their own signed leases, with the ledger, messages and maintenance requests of each. Never drafts, reviews, expenses, screening or anyone else’s lease.',
    },
    'Your account': ACCOUNT,
  },
  tenant: {
    Rent: {
      'Why is there no Pay button?':
        'It appears when you owe something and the owner takes online payments. Otherwise pay as your lease says, and your manager records it here.',
      'My bank payment says it is processing':
        'A bank transfer takes a few business days. Your balance goes down at once, and no late fee is added while it is on its way. If it fails, the amount is owed again from its original due date.',
      'Can roommates each pay a part?':
        'Everyone on a lease shares one balance, and each payment shows who made it. Your manager decides whether part payments are taken online.',
      'My balance looks wrong':
        'Message your manager. Only they can correct the ledger, and you see every correction.',
    },
    'Your lease': {
      'Where is my signed lease?':
        'Under Lease. You can read it there and download the signed PDF at any time.',
      'Something needs urgent repair':
        'If anyone is in danger, or you smell gas, call the emergency services first. Then send a maintenance request marked Emergency, and phone your manager.',
    },
    'Your account': ACCOUNT,
  },
};
