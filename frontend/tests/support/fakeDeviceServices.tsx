import { TextInput } from 'react-native';

/** Selects the text that a test enters in the input labelled "<field label> picker". */
function FakeDateTimePicker({ label, onSelect, onClose }) {
  return (
    <TextInput
      aria-label={`${label} picker`}
      onChangeText={(value) => {
        onClose();
        onSelect(value);
      }}
    />
  );
}

function createFakeTokenStorage() {
  let storedToken = null;
  return {
    readToken: async () => storedToken,
    async writeToken(token) {
      storedToken = token;
    },
    async deleteToken() {
      storedToken = null;
    },
  };
}

export function createFakeDeviceServices() {
  return {
    tokenStorage: createFakeTokenStorage(),
    crashReporter: { recordError: jest.fn() },
    filePicker: { pickFile: jest.fn(async () => null) },
    sharing: {
      printDocument: jest.fn(async () => {}),
      sharePdf: jest.fn(async () => {}),
      shareFile: jest.fn(async () => {}),
      shareDownload: jest.fn(async () => {}),
      shareText: jest.fn(async () => {}),
      deleteCachedFiles: jest.fn(async () => {}),
    },
    push: {
      getPermission: jest.fn(async () => 'undetermined'),
      requestPermission: jest.fn(async () => 'granted'),
      getToken: jest.fn(async () => 'device-token'),
      unregister: jest.fn(async () => {}),
      subscribeToTaps: jest.fn(() => () => {}),
    },
    backgroundTask: { schedule: jest.fn(async () => {}), cancel: jest.fn(async () => {}) },
    DateTimePicker: FakeDateTimePicker,
  };
}
