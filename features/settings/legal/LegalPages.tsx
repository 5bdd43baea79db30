import { Screen, Section, Text } from '@/components/ui';
import { PRIVACY } from './privacy';
import { TERMS } from './terms';

function LegalPage({ title, sections }: { title: string; sections: Record<string, string[]> }) {
  return (
    <Screen title={title} subtitle="Leasemoor" width="form">
      {Object.entries(sections).map(([heading, paragraphs]) => (
        <Section key={heading} title={heading}>
          {paragraphs.map((paragraph) => (
            <Text key={paragraph} selectable>
              {paragraph}
            </Text>
          ))}
        </Section>
      ))}
    </Screen>
  );
}

export const PrivacyPage = () => <LegalPage title="Privacy" sections={PRIVACY} />;
export const TermsPage = () => <LegalPage title="Terms of use" sections={TERMS} />;
