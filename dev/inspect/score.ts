import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import * as v from 'valibot';
import { AppError } from '@/domain/errors/AppError';
import { reviewFile } from './review';

const kinds = v.pipe(
  v.array(v.object({ kind: v.string() })),
  v.transform((risks) => [...new Set(risks.map(({ kind }) => kind))]),
);
const labelsSchema = v.array(
  v.object({
    file: v.string(),
    present: v.array(v.string()),
    absent: v.array(v.string()),
    risks: kinds,
    unclearRisks: kinds,
    refusal: v.optional(v.string()),
  }),
);

const MEASURES = [
  'Topics right',
  'Reported missing, really missing',
  'Risk recall',
  'Risk precision',
] as const;

/** Scores the built-in review on a folder of leases with a `labels.json`. What it leaves unlabelled is not scored. */
export default async function score([folder]: string[]) {
  if (!folder) throw new AppError('invalid', { problem: 'Usage: inspect score FOLDER' });
  const labels = v.parse(labelsSchema, JSON.parse(await readFile(join(folder, 'labels.json'), 'utf8')));
  const labelledKinds = labels.flatMap(({ risks, unclearRisks }) => [...risks, ...unclearRisks]);
  const marks: { measure: (typeof MEASURES)[number]; right: boolean; about: string }[] = [];
  const unscored: string[] = [];

  for (const { file, present, absent, risks, unclearRisks } of labels.filter(({ refusal }) => !refusal)) {
    const review = await reviewFile(join(folder, file));
    const found = review.risks.map(({ kind }) => kind);
    const mark = (measure: (typeof MEASURES)[number], items: string[], isRight: (item: string) => boolean) =>
      marks.push(...items.map((item) => ({ measure, right: isRight(item), about: `${file}: ${item}` })));
    const topics = [...present, ...absent];
    const clear = found.filter((kind) => risks.includes(kind) || !unclearRisks.includes(kind));

    mark(
      'Topics right',
      topics,
      (id) => review.present.some((topic) => topic === id) === present.includes(id),
    );
    mark(
      'Reported missing, really missing',
      review.missing.filter((id) => topics.includes(id)),
      (id) => absent.includes(id),
    );
    mark('Risk recall', risks, (kind) => found.includes(kind));
    mark(
      'Risk precision',
      clear.filter((kind) => labelledKinds.includes(kind)),
      (kind) => risks.includes(kind),
    );
    unscored.push(
      ...found.filter((kind) => !labelledKinds.includes(kind)).map((kind) => `  ${file}: ${kind}`),
    );
  }

  const results = MEASURES.flatMap((measure) => {
    const all = marks.filter((mark) => mark.measure === measure);
    const wrong = all.filter(({ right }) => !right).map(({ about }) => `  ${about}`);
    const right = all.length - wrong.length;
    return [
      `${measure}: ${right} of ${all.length} (${((100 * right) / (all.length || 1)).toFixed(1)}%)`,
      ...wrong,
    ];
  });
  return [...results, `Risks of kinds that the labels do not cover: ${unscored.length}`, ...unscored].join(
    '\n',
  );
}
