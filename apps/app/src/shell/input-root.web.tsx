// In a browser, Gesture Handler listens on each element, so the entry bundle can do without it.
export { View as InputRoot } from 'react-native';
