export { NotFoundScreen as default } from '../src/application/components/not-found-screen';
