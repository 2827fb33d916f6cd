export { QrCode as TravellerCode } from '../ui/QrCode';
