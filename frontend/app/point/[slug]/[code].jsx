export { PointScreen as default } from '../../../src/screens/point/PointScreen';
