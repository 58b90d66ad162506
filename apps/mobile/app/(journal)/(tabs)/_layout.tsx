export { TabsLayout as default } from '../../../src/application/layouts/tabs-layout';
