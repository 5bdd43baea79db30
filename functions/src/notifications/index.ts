import type { Job } from '../core/job';
import { noticeMail } from './notify';

export const notificationsJob: Job = { deliveries: [noticeMail] };
