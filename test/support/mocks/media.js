jest.mock("expo-image-picker", () => ({
  ...jest.requireActual("expo-image-picker"),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
  requestMediaLibraryPermissionsAsync: jest.fn(),
}));

jest.mock("expo-image-manipulator", () => ({
  SaveFormat: { JPEG: "jpeg" },
  ImageManipulator: {
    manipulate: (uri) => ({
      resize: jest.fn(),
      release: jest.fn(),
      renderAsync: async () => ({
        release: jest.fn(),
        saveAsync: async ({ format }) => ({ uri: `${uri}.${format}`, width: 2000, height: 1500 }),
      }),
    }),
  },
}));

jest.mock("expo-file-system", () => {
  class Entry {
    constructor(...segments) {
      this.uri = segments.map((segment) => segment.uri ?? segment).join("/");
    }
  }
  return { Paths: { cache: "file:///cache" }, File: class extends Entry {}, Directory: class extends Entry {} };
});

beforeEach(() => {
  const ImagePicker = jest.requireMock("expo-image-picker");
  const photo = { uri: "file:///photo.heic", type: "image", mimeType: "image/heic", width: 4032, height: 3024 };
  ImagePicker.launchCameraAsync.mockResolvedValue({ assets: [photo] });
  ImagePicker.launchImageLibraryAsync.mockResolvedValue({ assets: [photo] });
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  ImagePicker.requestMediaLibraryPermissionsAsync.mockResolvedValue({ granted: true });

  const { Directory, File } = jest.requireMock("expo-file-system");
  Object.assign(Directory.prototype, { exists: true, delete: jest.fn() });
  File.downloadFileAsync = jest.fn(async (url, destination) => destination);
  Object.assign(File.prototype, {
    size: 400_000,
    create: jest.fn(),
    write: jest.fn(),
    upload: jest.fn().mockResolvedValue({ status: 200 }),
  });
});
