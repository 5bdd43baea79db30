export const PRIVACY = {
  'What we keep': [
    'Your name, e-mail address and country, your phone number if you give it, and what you put into Leasemoor: properties, leases, payments, expenses, applications, maintenance requests, messages and photos.',
    'When you sign a lease we also record the time, your IP address, your device and your consent, because these prove the signature.',
  ],
  'Who sees it': [
    'A manager sees their own portfolio. A tenant sees only the signed leases they are on, with the ledger, messages and maintenance requests of each. Applications and screening results are seen only by the manager who asked for them.',
    'We do not sell your data or show advertising, and the app contains no analytics or tracking.',
  ],
  'Services that handle it for us': [
    'Google Firebase stores accounts and records. A mail server delivers our e-mail. Push notifications pass through Expo and then Apple or Google.',
    'Stripe takes online rent and pays it to the owner. Card and bank numbers are entered on Stripe’s pages and never reach us. Pro and extras are paid for through your app store.',
    'A screening provider receives an applicant’s details only after the applicant has consented.',
  ],
  'The AI service': [
    'Nothing goes to the AI service until you agree to it. Drafting sends your answers without the parties’ names or contact details. A review sends the text of the lease that you chose.',
  ],
  'On your device': [
    'The app keeps your session, the screens you opened recently, unfinished drafts and anything waiting to be sent. Signing out removes them.',
  ],
  'Your choices': [
    'In Settings you can correct your profile, choose your notifications, download your data and have it deleted. Personal records are removed within 30 days of a request.',
    'Signed leases and their audit trails are kept, as are screening consents and notices, and the other party’s ledger with the name on the lease.',
  ],
};
