export { WelcomeScreen as default } from '@/components/onboarding/welcome-screen';
