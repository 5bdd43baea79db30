import type { Job } from '../core/job';
import { callOffLease } from './callOffLease';
import { cancelRentChange } from './cancelRentChange';
import { changeRent } from './changeRent';
import { statementMail } from './depositStatement';
import { makeDepositStatement } from './makeDepositStatement';
import { recordMoveOut } from './recordMoveOut';
import { recordReading } from './recordReading';
import { settleDeposit } from './settleDeposit';
import { undoReading } from './undoReading';

export const tenancyJob: Job = {
  handlers: [
    changeRent,
    cancelRentChange,
    recordReading,
    undoReading,
    recordMoveOut,
    callOffLease,
    settleDeposit,
    makeDepositStatement,
  ],
  deliveries: [statementMail],
};
