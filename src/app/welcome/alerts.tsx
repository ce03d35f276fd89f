export { AlertsScreen as default } from '@/features/onboarding/alerts-screen';
