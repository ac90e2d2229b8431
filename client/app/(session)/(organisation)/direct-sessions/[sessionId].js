export { DirectSessionScreen as default } from '~/components/direct/direct-session-screen';
