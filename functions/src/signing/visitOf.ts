import type { Visit } from '@/domain/signing/signing';
import type { Context, Origin } from '../core/job';

export const visitOf = ({ now, ip, device }: Context & Origin): Visit => ({ at: now, ip: ip ?? '', device });
