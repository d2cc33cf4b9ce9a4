export { CommutePinScreen as default } from '@/components/commute/commute-pin-screen';
