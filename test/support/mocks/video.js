// A player loads its source at once. A test reaches it through the `player` prop of the "video" view, and sets the
// `duration` of the next video on VideoPlayer.prototype.
jest.mock("expo-video", () => {
  const { EventEmitter } = jest.requireActual("node:events");
  const { useState } = jest.requireActual("react");
  const { View } = jest.requireActual("react-native");

  class VideoPlayer extends EventEmitter {
    playing = false;
    release = jest.fn();
    generateThumbnailsAsync = async () => [{ release: jest.fn() }];

    constructor(source) {
      super();
      this.source = source;
      setTimeout(() => this.emit("statusChange", { status: "readyToPlay" }));
    }

    addListener(eventName, listener) {
      super.addListener(eventName, listener);
      return { remove: () => this.removeListener(eventName, listener) };
    }

    play() {
      this.playing = true;
    }

    pause() {
      this.playing = false;
    }
  }

  return {
    VideoPlayer,
    VideoView: (props) => <View testID="video" {...props} />,
    createVideoPlayer: (source) => new VideoPlayer(source),
    useVideoPlayer: (source) => useState(() => new VideoPlayer(source))[0],
  };
});

beforeEach(() => {
  jest.requireMock("expo-video").VideoPlayer.prototype.duration = 10;
});
