import { useState } from 'react';

import type { DimNotes } from '../../../domain/learn/comparison';
import { getDimFramework } from '../../../infrastructure/content/content-library';
import { Section } from '../../../shared/components/section';
import { SegmentedControl } from '../../../shared/components/segmented-control';
import { Paragraphs } from '../paragraphs';

export function DimNotesSection({ notes }: { notes: DimNotes }) {
  const [selectedMode, setSelectedMode] = useState(notes.closestMode ?? 'integration');
  return (
    <>
      <Section title="How the ideas hold together">
        <SegmentedControl
          label="Way of connecting ideas"
          segments={getDimFramework().modes.map(({ id, title }) => ({ value: id, label: title }))}
          value={selectedMode}
          onChange={setSelectedMode}
        />
      </Section>
      <Paragraphs text={notes[selectedMode]} color="textSecondary" />
    </>
  );
}
