export { AppTabs as default } from '@/components/app-tabs';
