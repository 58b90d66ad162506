type DimMode = 'integration' | 'misintegration' | 'disintegration';

export interface Disagreement {
  question: string;
  otherView: string;
  objectivistView: string;
  /** The app's own construction of the other side's best reply, never a quotation. */
  otherReply: string;
}

export interface DimNotes extends Record<DimMode, string> {
  /** Null when no mode clearly fits. */
  closestMode: DimMode | null;
}

export interface Comparison {
  id: string;
  title: string;
  summary: string;
  otherSideLabel: string;
  otherPosition: string;
  disagreements: Disagreement[];
  dimNotes: DimNotes;
  primaryTexts: string[];
}

export interface DimFramework {
  title: string;
  introduction: string;
  modes: { id: DimMode; title: string; body: string }[];
  caveat: string;
}
