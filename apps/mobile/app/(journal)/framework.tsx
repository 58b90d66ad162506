export { FrameworkScreen as default } from '../../src/features/learn/comparisons/framework-screen';
