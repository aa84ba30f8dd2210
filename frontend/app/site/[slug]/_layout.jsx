export { SiteTabsLayout as default } from '../../../src/screens/site-tabs/SiteTabsLayout';
