import type { AiFault } from '../standIns/ai';
import type { World } from '../world/world';

/** `when` is a word of the request's input, so that tests running side by side spoil only their own. */
export const spoilNextAiReply = (world: World, fault: AiFault, when: string) =>
  world.desk('/ai/faults', { fault, when });

/** What the AI service has been sent, oldest first. */
export const aiInputs = (world: World) => world.desk<string[]>('/ai/inputs');
