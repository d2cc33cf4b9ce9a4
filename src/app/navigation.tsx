export { NavigationScreen as default } from '@/components/navigation/navigation-screen';
