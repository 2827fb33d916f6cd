export { Viewfinder as Scanner } from './Viewfinder';
