export { LocationPermissionScreen as default } from '@/components/onboarding/location-permission-screen';
