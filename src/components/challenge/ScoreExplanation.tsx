import type { ReactElement } from 'react';
import type { Scoring } from '../../world/challenge/challengeRules';
import { AppText } from '../common/AppText';
import { RowList } from '../common/RowList';
import { Section } from '../common/Section';

export function ScoreExplanation({ scoring }: { scoring: Scoring }): ReactElement {
  return (
    <Section title="How the score works">
      <RowList>
        {scoring.explanation.map((paragraph) => (
          <AppText key={paragraph} color="textSecondary">
            {paragraph}
          </AppText>
        ))}
      </RowList>
    </Section>
  );
}
