export { BlePairingScreen as default } from '~/components/device/ble-pairing-screen';
