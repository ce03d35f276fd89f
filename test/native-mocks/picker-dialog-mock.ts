// Replaces the Android modules of @react-native-community/datetimepicker. Import it before the code
// under test.
import { NativeModules } from 'react-native';

/** By default open stays pending, as it does while the dialog is on screen. */
function createDialogModule() {
  return { open: jest.fn(() => new Promise(() => {})), dismiss: jest.fn(async () => true) };
}

export const dateDialog = createDialogModule();
export const timeDialog = createDialogModule();

Object.assign(NativeModules, {
  RNCDatePicker: dateDialog,
  RNCTimePicker: timeDialog,
  RNCMaterialDatePicker: createDialogModule(),
  RNCMaterialTimePicker: createDialogModule(),
});

beforeEach(() => {
  jest.clearAllMocks();
});
