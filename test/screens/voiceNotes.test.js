import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import {
  getRecordingPermissionsAsync,
  requestRecordingPermissionsAsync,
  setAudioModeAsync,
  setIsAudioActiveAsync,
} from "expo-audio";
import { Platform } from "react-native";
import { pressButton } from "../support/interactions";
import { buildMessage, WAVEFORM } from "../support/messages";
import { listCommandInputs, MESSAGES_PATH, renderChat } from "../support/renderChat";

const { mockPlay, mockPlayers, mockRecorder } = jest.requireMock("expo-audio");
const RECORD_LABEL = "Record a voice note";
const DENIED = { status: "denied", granted: false };

function buildVoiceNoteDocument(id) {
  const fields = { kind: "voice", media_url: `private/${id}/full.mp4`, duration_ms: 18_000, waveform: WAVEFORM };
  return { [`${MESSAGES_PATH}/${id}`]: buildMessage(fields) };
}

function throwBusyError() {
  throw new Error("a phone call holds the audio session");
}

function touchRecordButton(eventName, nativeEvent) {
  return act(async () => fireEvent(screen.getByLabelText(RECORD_LABEL), eventName, { nativeEvent }));
}

async function holdRecordButton() {
  await touchRecordButton("responderGrant", { pageX: 350, timestamp: 0 });
  await screen.findByText("0:03");
}

function releaseRecordButton(timestamp = 3000) {
  return touchRecordButton("responderRelease", { timestamp });
}

async function slideToCancel() {
  await touchRecordButton("responderMove", { pageX: 200 });
  await releaseRecordButton();
}

async function pressFirstPlayButton() {
  const [button] = await screen.findAllByRole("button", { name: "Play the voice note", disabled: false });
  await act(async () => fireEvent.press(button));
}

async function playVoiceNote() {
  await renderChat({ documents: buildVoiceNoteDocument("note1") });
  await pressFirstPlayButton();
  return mockPlayers[0];
}

describe("recording", () => {
  test("releasing the button sends the note with its waveform", async () => {
    const { runCommand } = await renderChat();
    await holdRecordButton();

    await releaseRecordButton();

    await screen.findByText("Sent");
    expect(listCommandInputs(runCommand, "sendMessage")).toMatchObject([
      { message: { kind: "voice", waveform: WAVEFORM } },
    ]);
  });

  test("sliding left sends nothing", async () => {
    const { runCommand } = await renderChat();
    await holdRecordButton();

    await slideToCancel();

    expect(listCommandInputs(runCommand, "createUpload")).toEqual([]);
  });

  test("a tap records hands-free until Send", async () => {
    await renderChat();
    await holdRecordButton();
    await releaseRecordButton(100);

    await pressButton("Send");

    expect(await screen.findByText("Sent")).toBeOnTheScreen();
  });

  test("the recorder is limited to 60 seconds", async () => {
    await renderChat();

    await holdRecordButton();

    expect(mockRecorder.record).toHaveBeenCalledWith({ forDuration: 60 });
  });

  test("a recorder that resumed without its limit is stopped at 60 seconds", async () => {
    await renderChat();
    await holdRecordButton();

    mockRecorder.getStatus.mockReturnValueOnce({ isRecording: true, durationMillis: 60_000 });

    await waitFor(() => expect(mockRecorder.stop).toHaveBeenCalledTimes(1));
  });

  test("a note that is too short is explained instead of sent", async () => {
    mockRecorder.getStatus.mockReturnValue({ isRecording: true, durationMillis: 400 });
    await renderChat();
    await touchRecordButton("responderGrant", { timestamp: 0 });

    await releaseRecordButton(400);

    expect(await screen.findByText(/^Too short/)).toBeOnTheScreen();
  });

  test.each([
    ["sending", releaseRecordButton],
    ["cancelling", slideToCancel],
    ["leaving the chat", () => pressButton("Back")],
  ])("%s resets the audio mode to the loudspeaker", async (description, endRecording) => {
    await renderChat();
    await holdRecordButton();

    await endRecording();

    expect(setAudioModeAsync.mock.lastCall).toMatchObject([
      { allowsRecording: false, shouldRouteThroughEarpiece: false },
    ]);
  });

  test("the audio session is deactivated afterwards on iOS only", async () => {
    await renderChat();
    await holdRecordButton();

    await slideToCancel();

    expect(setIsAudioActiveAsync.mock.calls).toEqual(Platform.select({ ios: [[false]], android: [] }));
  });

  test("a recorder that cannot start is reported", async () => {
    mockRecorder.prepareToRecordAsync.mockRejectedValueOnce(new Error("microphone is busy"));
    await renderChat();

    await touchRecordButton("responderGrant", { timestamp: 0 });

    expect(await screen.findByText(/^Could not record/)).toBeOnTheScreen();
  });

  test("a recorder that failed to start is stopped, so that it can be prepared again", async () => {
    mockRecorder.record.mockImplementationOnce(throwBusyError);
    await renderChat();

    await touchRecordButton("responderGrant", { timestamp: 0 });

    expect(mockRecorder.stop).toHaveBeenCalledTimes(1);
  });

  test("refusing the microphone prompt links to Settings", async () => {
    getRecordingPermissionsAsync.mockResolvedValue({ status: "undetermined", granted: false });
    requestRecordingPermissionsAsync.mockResolvedValue(DENIED);
    await renderChat();

    await touchRecordButton("responderGrant", { timestamp: 0 });

    expect(await screen.findByText("Open Settings")).toBeOnTheScreen();
  });

  test("a denied microphone hides the button", async () => {
    getRecordingPermissionsAsync.mockResolvedValue(DENIED);

    await renderChat();

    expect(screen.queryByLabelText(RECORD_LABEL)).not.toBeOnTheScreen();
  });
});

describe("playback", () => {
  test("works with the microphone denied", async () => {
    getRecordingPermissionsAsync.mockResolvedValue(DENIED);

    const player = await playVoiceNote();

    expect(player.play).toHaveBeenCalledTimes(1);
  });

  test("starting a note releases the player of the previous one", async () => {
    await renderChat({ documents: { ...buildVoiceNoteDocument("note1"), ...buildVoiceNoteDocument("note2") } });
    await pressFirstPlayButton();

    await pressFirstPlayButton();

    expect(mockPlayers).toMatchObject([{ uri: "https://media.example/note1/full?signature=1" }]);
  });

  test("a press in the middle of the waveform seeks to the middle", async () => {
    const player = await playVoiceNote();

    fireEvent(screen.getByLabelText("Playback position"), "responderRelease", { nativeEvent: { locationX: 69 } });

    expect(player.seekTo).toHaveBeenLastCalledWith(9);
  });

  test("the end of a note releases its player", async () => {
    const player = await playVoiceNote();

    await act(async () => player.events.emit("status", { didJustFinish: true, currentTime: 18 }));

    expect(mockPlayers).toEqual([]);
  });

  test("a note that cannot start during a phone call is reported", async () => {
    mockPlay.mockImplementationOnce(throwBusyError);

    await playVoiceNote();

    expect(await screen.findByText(/^Could not play/)).toBeOnTheScreen();
  });

  test("a failure is reported", async () => {
    const player = await playVoiceNote();

    await act(async () => player.events.emit("status", { error: "Source error", currentTime: 0 }));

    expect(await screen.findByText(/^Could not play/)).toBeOnTheScreen();
  });
});
