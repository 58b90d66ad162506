export { ConceptScreen as default } from '../../../src/features/learn/concepts/concept-screen';
