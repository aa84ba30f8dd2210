export { PointsListScreen as default } from '../../../src/screens/points-list/PointsListScreen';
