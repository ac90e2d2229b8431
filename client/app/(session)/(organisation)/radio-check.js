export { RadioCheckScreen as default } from '~/components/device/radio-check-screen';
