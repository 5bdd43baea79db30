export { CalculatorScreen } from './CalculatorScreen';
export { CalculatorsScreen } from './CalculatorsScreen';
