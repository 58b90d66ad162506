export { CollectionScreen as default } from '../../../src/features/learn/collections/collection-screen';
