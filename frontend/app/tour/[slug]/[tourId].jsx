export { TourScreen as default } from '../../../src/screens/tour/TourScreen';
