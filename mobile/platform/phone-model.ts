export { modelName as phoneModel } from 'expo-device';
