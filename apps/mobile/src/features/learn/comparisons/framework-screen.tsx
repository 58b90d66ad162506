import { ScreenHeader } from '../../../application/components/screen-header';
import { getDimFramework } from '../../../infrastructure/content/content-library';
import { Divider } from '../../../shared/components/divider';
import { Screen } from '../../../shared/components/screen';
import { Section } from '../../../shared/components/section';
import { ArticleTitle } from '../article-title';
import { Paragraphs } from '../paragraphs';

export function FrameworkScreen() {
  const { title, introduction, modes, caveat } = getDimFramework();
  return (
    <Screen header={<ScreenHeader title="The framework" />}>
      <ArticleTitle title={title} />
      <Paragraphs text={introduction} />
      <Divider />
      {modes.map((mode) => (
        <Section key={mode.id} title={mode.title}>
          <Paragraphs text={mode.body} />
        </Section>
      ))}
      <Divider />
      <Section title="How far to trust it">
        <Paragraphs text={caveat} color="textSecondary" />
      </Section>
    </Screen>
  );
}
