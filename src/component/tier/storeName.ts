import { Platform } from 'react-native';

/** The store's name as it reads inside a sentence. */
export const STORE_NAME = Platform.OS === 'ios' ? 'the App Store' : 'Google Play';
