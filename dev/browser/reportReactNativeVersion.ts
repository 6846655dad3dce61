import { Platform } from 'react-native';

// Without this constant, react-native-gifted-charts demands a gradient package at import.
Object.assign(Platform, { constants: { reactNativeVersion: { major: 0, minor: 89, patch: 1 } } });
