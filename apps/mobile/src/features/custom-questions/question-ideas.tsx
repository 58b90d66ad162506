import { findQuestionByText, type CustomQuestion } from '../../domain/custom-question';
import { Icon } from '../../shared/components/icon';
import { ListCard } from '../../shared/components/list-card';
import { ListRow } from '../../shared/components/list-row';
import { Section } from '../../shared/components/section';

const IDEAS = [
  { topic: 'Independence', text: 'Where did you act on your own judgement?' },
  { topic: 'Rationality', text: 'Which fact changed your mind?' },
  { topic: 'Justice', text: 'Who earned your thanks, and did you say so?' },
  { topic: 'Pride', text: 'What did you do that you would put your name to?' },
  { topic: 'Happiness', text: 'What did you enjoy for its own sake?' },
];

interface QuestionIdeasProps {
  existingQuestions: readonly CustomQuestion[];
  onSelect: (text: string) => void;
}

/** Starter questions, without those in `existingQuestions`. */
export function QuestionIdeas({ existingQuestions, onSelect }: QuestionIdeasProps) {
  const ideas = IDEAS.filter(({ text }) => !findQuestionByText(existingQuestions, text));
  if (ideas.length === 0) return null;
  return (
    <Section title="Ideas">
      <ListCard>
        {ideas.map(({ topic, text }) => (
          <ListRow
            key={topic}
            aria-label={`Add idea: ${topic}, ${text}`}
            overline={topic}
            title={text}
            titleVariant="proseSmall"
            trailing={<Icon name="add" color="accentText" />}
            onPress={() => onSelect(text)}
          />
        ))}
      </ListCard>
    </Section>
  );
}
