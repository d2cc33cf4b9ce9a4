export { AddTripScreen as default } from '@/components/smart-alerts/add-trip-screen';
