// Runs one operation, or the hourly job, and receives SIGKILL right after its first commit.
import { stackFor } from '@/dev/stack/stack';
import { connectWorld } from '@/dev/world/world';
import { interruptAfterCommits } from './interruptBackend';

const { operation, input, uid = null } = JSON.parse(process.argv[2]);
const world = connectWorld(stackFor('test'));
interruptAfterCommits(world, 1, () => process.kill(process.pid, 'SIGKILL'));

if (operation) await world.backend.call(operation, input, { uid, ip: null, device: 'Fault test' });
else await world.runJob();
await world.close();
