import { View } from 'react-native';

import { createFakeNotifications } from './database';
import { IRELAND_REGION } from './regions';
import { createNodeFileStorage } from '../dev/node/node-file-storage';

/** Every service except openDatabase, which renderApp adds. */
export function createTestServices(directory: string) {
  return {
    getRegion: () => IRELAND_REGION,
    fileStorage: createNodeFileStorage(directory),
    fileSharing: { pickFile: jest.fn(async () => null), shareFile: jest.fn(async () => {}) },
    notifications: createFakeNotifications(),
    DatePicker: (props) => <View testID="date-picker" {...props} />,
  };
}
