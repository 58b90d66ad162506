export { ComparisonScreen as default } from '../../../src/features/learn/comparisons/comparison-screen';
