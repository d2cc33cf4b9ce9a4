export { SmartAlertsScreen as default } from '@/components/smart-alerts/smart-alerts-screen';
