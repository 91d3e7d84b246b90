import { NativeModules } from 'react-native';

// On Android, @react-native-community/datetimepicker requires these native modules on import.
Object.assign(NativeModules, {
  RNCDatePicker: {},
  RNCTimePicker: {},
  RNCMaterialDatePicker: {},
  RNCMaterialTimePicker: {},
});
