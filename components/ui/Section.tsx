import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/constants/tokens';
import type { Action } from './action';
import { Button } from './Button';
import { Row, Stack } from './Layout';
import { Heading, Text } from './Text';

interface Props {
  title: string;
  hint?: string;
  action?: Action | false | null;
  children: ReactNode;
}

export function Section({ title, hint, action, children }: Props) {
  return (
    <Stack style={styles.section}>
      <Stack gap="none">
        <Row>
          <Heading grow>{title}</Heading>
          {action && (
            <View style={styles.action}>
              <Button compact variant="ghost" {...action} />
            </View>
          )}
        </Row>
        {hint ? (
          <Text variant="small" tone="secondary">
            {hint}
          </Text>
        ) : null}
      </Stack>
      {children}
    </Stack>
  );
}

const styles = StyleSheet.create({
  section: { marginTop: space.sm },
  // The button keeps its full touch target without making the heading's line taller.
  action: { marginVertical: -10, marginRight: -space.md },
});
