import type { ReactElement } from 'react';
import { AppText } from './AppText';
import { RowList } from './RowList';
import { Section } from './Section';

interface ParagraphSectionProps {
  title: string;
  paragraphs: readonly string[];
}

export function ParagraphSection({ title, paragraphs }: ParagraphSectionProps): ReactElement {
  return (
    <Section title={title}>
      <RowList>
        {paragraphs.map((paragraph) => (
          <AppText key={paragraph} selectable color="textSecondary">
            {paragraph}
          </AppText>
        ))}
      </RowList>
    </Section>
  );
}
