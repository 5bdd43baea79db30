export { SendScreen } from './send/SendScreen';
export { OwnSigningScreen } from './sign/OwnSigningScreen';
