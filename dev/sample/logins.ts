export const LOGINS = {
  manager: {
    name: 'Morgan Hale',
    email: 'morgan@leasemoor.test',
    about: 'Manager on Pro, with a mixed portfolio',
  },
  tenant: { name: 'Priya Raman', email: 'priya@leasemoor.test', about: 'Morgan’s tenant' },
  newcomer: {
    name: 'Sam Okafor',
    email: 'sam@leasemoor.test',
    about: 'Manager on Free, with nothing added yet',
  },
};
