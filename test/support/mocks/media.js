jest.mock("expo-image-picker", () => ({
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

jest.mock("expo-file-system", () => ({
  Paths: { cache: "file:///cache" },
  File: class File {
    constructor(...segments) {
      this.uri = segments.join("/");
    }
  },
}));

beforeEach(() => {
  const ImagePicker = jest.requireMock("expo-image-picker");
  const photo = { uri: "file:///photo.heic", type: "image", mimeType: "image/heic", width: 4032, height: 3024 };
  ImagePicker.launchCameraAsync.mockResolvedValue({ assets: [photo] });
  ImagePicker.launchImageLibraryAsync.mockResolvedValue({ assets: [photo] });
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  ImagePicker.requestMediaLibraryPermissionsAsync.mockResolvedValue({ granted: true });

  const { File } = jest.requireMock("expo-file-system");
  File.downloadFileAsync = jest.fn(async (url, destination) => destination);
  Object.assign(File.prototype, { size: 400_000, upload: jest.fn().mockResolvedValue({ status: 200 }) });
});
