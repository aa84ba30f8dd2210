export { SiteOverviewScreen as default } from '../../../src/screens/site-overview/SiteOverviewScreen';
