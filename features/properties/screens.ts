export { PropertyScreen } from './detail/PropertyScreen';
export { EditPropertyScreen } from './form/EditPropertyScreen';
export { NewPropertyScreen } from './form/NewPropertyScreen';
export { OwnerScreen } from './owners/OwnerScreen';
export { OwnersScreen } from './owners/OwnersScreen';
export { PropertiesScreen } from './PropertiesScreen';
