export { RootLayout as default } from '../src/application/layouts/root-layout';
