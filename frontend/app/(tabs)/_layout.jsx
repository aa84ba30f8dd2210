export { MainTabsLayout as default } from '../../src/screens/main-tabs/MainTabsLayout';
