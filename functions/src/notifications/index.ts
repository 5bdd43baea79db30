import type { Job } from '../core/job';
import { devicePush, dropGoneDevices } from './devicePush';
import { forgetDevice } from './forgetDevice';
import { noticeInApp, noticeMail } from './notify';
import { registerDevice } from './registerDevice';

export const notificationsJob: Job = {
  handlers: [registerDevice, forgetDevice],
  deliveries: [noticeMail, noticeInApp, devicePush],
  tasks: [dropGoneDevices],
};
