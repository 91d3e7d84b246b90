import NativeFormData from 'react-native/Libraries/Network/FormData';

// Import this file before axios, which reads the global once, as it does on a phone.
globalThis.FormData = NativeFormData;
