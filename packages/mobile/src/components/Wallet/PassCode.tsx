export { QrCode as PassCode } from '../ui/QrCode';
