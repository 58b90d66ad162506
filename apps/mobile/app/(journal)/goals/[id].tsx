export { GoalDetailScreen as default } from '../../../src/features/goals/goal-detail-screen';
