import { loadDefaults } from '../stack/loadDefaults';
import { Problem } from '../stack/processes';
import { command } from './command';

type Inspection = (args: string[]) => string | Promise<string>;

const SUBJECTS = ['lease', 'schedule', 'review', 'import', 'score'];

command(async ([subject = '', ...args]) => {
  const [inspect] = SUBJECTS.includes(subject)
    ? await loadDefaults<Inspection>('dev/inspect', RegExp(`^${subject}\\.ts$`))
    : [];
  if (!inspect) throw new Problem(`Say what to inspect: ${SUBJECTS.join(', ')}.`);
  try {
    const printed = await inspect(args);
    // Exiting would cut off what a pipe has not taken yet.
    await new Promise((resolve) => process.stdout.write(`${printed}\n`, resolve));
  } catch (error) {
    // Node's own errors, such as a missing file or an unknown option, already say what is wrong.
    throw error instanceof Error && 'code' in error ? new Problem(error.message) : error;
  }
});
