import { FieldFrame } from '@/components/forms';
import { Button, Card, confirm, IconButton, Row, Stack, Text } from '@/components/ui';
import type { Cell } from '@/domain/drafting/answers';
import type { Problem, Question } from '@/domain/drafting/question';
import { capitalized } from '@/domain/values/text';
import { AnswerInput, type AnswerProps } from './AnswerInput';

type Item = Record<string, Cell>;

interface Props extends AnswerProps {
  question: Extract<Question, { kind: 'list' }>;
  problems: Problem[];
  /** The path of the cell that takes focus when validation fails. */
  focusPath?: string;
}

export function ListAnswer({ question, value, onChange, problems, focusPath, focusRef, currency }: Props) {
  const { key, label, hint, fields, itemName, maxItems, blankItem, required } = question;
  const items = Array.isArray(value) ? (value as Item[]) : [];
  const findError = (path: string) => problems.find((problem) => problem.path === path)?.message;

  async function removeItem(item: Item, name: string) {
    const isBlank = fields.every((field) => item[field.key] === blankItem[field.key]);
    if (isBlank || (await confirm({ title: `Remove ${name}?`, confirmLabel: 'Remove', destructive: true }))) {
      onChange(items.filter((other) => other !== item));
    }
  }

  return (
    <FieldFrame label={label} hint={hint} error={findError(key)} optional={!required}>
      <Stack>
        {items.map((item, index) => {
          const name = `${itemName} ${index + 1}`;
          return (
            <Card key={index} label={capitalized(name)} gap="lg">
              {(items.length > 1 || !required) && (
                <Row>
                  <Text weight="bold" tone="gold" grow>
                    {capitalized(name)}
                  </Text>
                  <IconButton
                    icon="close"
                    label={`Remove ${name}`}
                    onPress={() => void removeItem(item, name)}
                  />
                </Row>
              )}
              {fields.map((field) => (
                <AnswerInput
                  key={field.key}
                  question={field}
                  currency={currency}
                  value={item[field.key]}
                  error={findError(`${key}.${index}.${field.key}`)}
                  focusRef={`${key}.${index}.${field.key}` === focusPath ? focusRef : undefined}
                  onChange={(cell) =>
                    onChange(
                      items.map((other) => (other === item ? { ...item, [field.key]: cell as Cell } : other)),
                    )
                  }
                />
              ))}
            </Card>
          );
        })}
        {items.length < maxItems && (
          <Button
            compact
            variant="secondary"
            icon="add"
            label={`Add ${itemName}`}
            onPress={() => onChange([...items, blankItem])}
          />
        )}
      </Stack>
    </FieldFrame>
  );
}
