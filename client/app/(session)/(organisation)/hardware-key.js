export { HardwareKeyScreen as default } from '~/components/device/hardware-key-screen';
