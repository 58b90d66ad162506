export { CustomQuestionsScreen as default } from '../../src/features/custom-questions/custom-questions-screen';
