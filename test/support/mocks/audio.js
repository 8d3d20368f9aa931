// A test reaches the native objects through `mockRecorder`, `mockPlayers` and `mockPlay` of jest.requireMock("expo-audio").
jest.mock("expo-audio", () => {
  const { EventEmitter } = jest.requireActual("node:events");
  const { useEffect, useState } = jest.requireActual("react");
  const mockPlayers = [];
  const mockPlay = jest.fn();
  const mockRecorder = {
    uri: "file:///recording.m4a",
    prepareToRecordAsync: jest.fn(),
    record: jest.fn(),
    stop: jest.fn(),
    getStatus: jest.fn(),
  };

  function createPlayer({ uri }) {
    return { uri, events: new EventEmitter(), play: mockPlay, pause: jest.fn(), seekTo: jest.fn() };
  }

  function useAudioPlayer(source) {
    const [player] = useState(() => createPlayer(source));
    useEffect(() => {
      mockPlayers.push(player);
      return () => mockPlayers.splice(mockPlayers.indexOf(player), 1);
    }, [player]);
    return player;
  }

  function useAudioPlayerStatus({ events }) {
    const [status, setStatus] = useState({ isLoaded: true, playing: true, currentTime: 0 });
    useEffect(() => {
      events.on("status", setStatus);
      return () => events.off("status", setStatus);
    }, [events]);
    return status;
  }

  return {
    RecordingPresets: { HIGH_QUALITY: {} },
    mockPlay,
    mockPlayers,
    mockRecorder,
    useAudioPlayer,
    useAudioPlayerStatus,
    useAudioRecorder: () => mockRecorder,
    setAudioModeAsync: jest.fn(async () => {}),
    setIsAudioActiveAsync: jest.fn(async () => {}),
    getRecordingPermissionsAsync: jest.fn(),
    requestRecordingPermissionsAsync: jest.fn(),
  };
});

beforeEach(() => {
  const audio = jest.requireMock("expo-audio");
  audio.getRecordingPermissionsAsync.mockResolvedValue({ status: "granted", granted: true });
  audio.requestRecordingPermissionsAsync.mockResolvedValue({ status: "granted", granted: true });
  audio.mockRecorder.getStatus.mockReturnValue({ isRecording: true, durationMillis: 3000, metering: -20 });
});
