import { Fragment } from 'react';
import { Card, Disclosure, Divider, Screen, Section, Text } from '@/components/ui';
import { space } from '@/constants/tokens';
import { useUser } from '@/hooks/useUser';
import { HELP } from './helpTopics';

export function HelpScreen() {
  return (
    <Screen title="Help" width="form" back="/more">
      {Object.entries(HELP[useUser().role]).map(([topic, answers]) => (
        <Section key={topic} title={topic}>
          <Card gap="xs">
            {Object.entries(answers).map(([question, answer], position) => (
              <Fragment key={question}>
                {position > 0 && <Divider />}
                <Disclosure title={question}>
                  <Text tone="secondary" style={{ marginBottom: space.sm }}>
                    {answer}
                  </Text>
                </Disclosure>
              </Fragment>
            ))}
          </Card>
        </Section>
      ))}
    </Screen>
  );
}
