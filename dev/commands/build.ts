import { buildRelease, buildWeb } from '../build/buildRelease';
import { command } from './command';

command(([only]) => (only === 'web' ? buildWeb() : buildRelease()));
