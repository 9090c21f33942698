import { errorCodes, isErrorWithCode, pick, types } from '@react-native-documents/picker';
import { createPickedFile } from './pickedFile';

export const documentPicker = {
  /** @returns {Promise<import('./pickedFile').PickedFile | null>} null when the user cancels. */
  async pickSpreadsheet() {
    try {
      // types.csv is a list on Android and a string on iOS.
      const [file] = await pick({ type: [types.csv, types.xlsx].flat() });
      return createPickedFile(file);
    } catch (error) {
      if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
        return null;
      }
      throw error;
    }
  },
};
