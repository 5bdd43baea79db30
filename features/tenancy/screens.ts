export { DepositScreen } from './DepositScreen';
export { MoveOutScreen } from './MoveOutScreen';
export { ReadingsScreen } from './ReadingsScreen';
export { RentChangeScreen } from './RentChangeScreen';
