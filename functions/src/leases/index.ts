import type { Job } from '../core/job';
import { changeAnswersHandler } from './changeAnswers';
import { confirmBeforeSendingHandler } from './confirmBeforeSending';
import { discardDraftHandler } from './discardDraft';
import { draftLeaseHandler } from './draftLease';
import { editLeaseHandler } from './editLease';
import { pasteOfficialTextHandler } from './pasteOfficialText';
import { markReminderHandler, sendDueReminders } from './reminders';

export const leasesJob: Job = {
  handlers: [
    draftLeaseHandler,
    changeAnswersHandler,
    editLeaseHandler,
    pasteOfficialTextHandler,
    confirmBeforeSendingHandler,
    discardDraftHandler,
    markReminderHandler,
  ],
  tasks: [sendDueReminders],
};
