export { PrivacyScreen as default } from '../../src/features/profile/privacy/privacy-screen';
