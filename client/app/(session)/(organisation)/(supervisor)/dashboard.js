export { DashboardScreen as default } from '~/components/dispatch/dashboard-screen';
