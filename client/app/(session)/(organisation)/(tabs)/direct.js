export { DirectScreen as default } from '~/components/direct/direct-screen';
