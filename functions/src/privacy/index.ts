import type { Job } from '../core/job';
import { deleteMyData } from './deleteMyData';
import { deletionMail } from './deletionMail';
import { downloadMyData } from './downloadMyData';
import { eraseAccounts } from './eraseAccounts';

export const privacyJob: Job = {
  handlers: [downloadMyData, deleteMyData],
  deliveries: [deletionMail],
  tasks: [eraseAccounts],
};
