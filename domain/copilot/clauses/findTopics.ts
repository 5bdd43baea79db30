import type { Passage } from '../text/passages';
import { ASSET, LEASE } from '../text/vocabulary';
import { wording } from '../text/wording';
import { TOPIC_IDS, type TopicId } from '../topics';
import { TOPIC_WORDING } from './topicWording';

const FILLER = new RegExp(
  wording(
    `(of|to|on|by|for) (the |this )?(leased |rental |demised )?(${ASSET}|${LEASE}|landlord|tenant)`,
    "(landlord|tenant)('s)?|the|of|to|for|polic(y|ies)|clauses?|provisions?|rights",
  ).source,
  'g',
);
const LEFT_OUT = wording(
  'intentionally (omitted|deleted|left blank)',
  '(?<=^|[:\\[] ?)(reserved|omitted|deleted|not used)(?=\\W{0,3}$)',
);

/** "Maintenance, Repairs and Use of the Premises" names three subjects. */
const subjectsOf = (title: string) =>
  title
    .replace(/\(.*/, '')
    .split(/[,;/&]| and | or /)
    .map((part) => part.replace(FILLER, '').replace(/ +/g, ' ').trim());

function headsSomething({ words, title }: Passage, next: Passage | undefined) {
  const rest = words.slice(words.indexOf(title) + title.length);
  const body = /\w/.test(rest) ? rest : next?.words;
  return body !== undefined && !LEFT_OUT.test(body);
}

/** The topics that the lease gives a section to, or settles in a sentence. */
export function findTopics(passages: Passage[]): TopicId[] {
  const subjects = passages.flatMap((passage, index) =>
    passage.title && headsSomething(passage, passages[index + 1]) ? subjectsOf(passage.title) : [],
  );
  return TOPIC_IDS.filter((id) => {
    const { heading, provision } = TOPIC_WORDING[id];
    return (
      subjects.some((subject) => heading.test(subject)) || passages.some(({ words }) => provision.test(words))
    );
  });
}
