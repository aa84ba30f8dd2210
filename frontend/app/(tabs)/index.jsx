export { SiteListScreen as default } from '../../src/screens/site-list/SiteListScreen';
