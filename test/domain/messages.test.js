import { buildMessageRows } from "@core/messages/messageRows";
import { mergeNewestPage, signMessageMedia } from "@core/messages/service";
import { computeWaveform, convertToLevel, formatDuration } from "@core/messages/voiceNotes";
import { selectListing } from "../../functions/domain/messages";
import { buildListing } from "../support/builders";
import { buildMessage } from "../support/messages";

test("an active pinned listing is preferred to a requested one that is sold", () => {
  const requestedListing = buildListing({ id: "requested", status: "sold" });

  const listing = selectListing({
    recipientId: "lea",
    requestedListing,
    pinnedListing: buildListing({ id: "pinned" }),
  });

  expect(listing.id).toBe("pinned");
});

describe("mergeNewestPage", () => {
  const loadedPage = { items: [{ id: "c" }, { id: "b" }, { id: "a" }], nextCursor: null };

  test("keeps the older messages when the pages overlap", () => {
    expect(mergeNewestPage(loadedPage, { items: [{ id: "d" }, { id: "c" }], nextCursor: { id: "c" } })).toEqual({
      items: [{ id: "d" }, { id: "c" }, { id: "b" }, { id: "a" }],
      nextCursor: null,
    });
  });

  test("drops the older messages when there may be a gap", () => {
    const newestPage = { items: [{ id: "f" }, { id: "e" }], nextCursor: { id: "e" } };

    expect(mergeNewestPage(loadedPage, newestPage)).toBe(newestPage);
  });
});

describe("buildMessageRows", () => {
  test.each([
    ["2027-04-08T08:21:00Z", false],
    ["2027-04-08T09:21:00Z", true],
    ["2027-04-09T08:20:00Z", true],
  ])("after a message at 08:20, one at %s has hasSeparator %s", (instant, expected) => {
    const messages = [instant, "2027-04-08T08:20:00Z"].map((text) => buildMessage({ created_at: Date.parse(text) }));

    expect(buildMessageRows(messages, { userId: "camille" })[0].hasSeparator).toBe(expected);
  });

  test.each([
    [undefined, [null, "sent", null]],
    [1, [null, "sent", null]],
    [2, [null, "seen", null]],
  ])("with otherReadAt %s, the statuses are %j", (otherReadAt, expectedStatuses) => {
    const messages = [
      buildMessage({ created_at: 3 }),
      buildMessage({ created_at: 2, sender_id: "camille" }),
      buildMessage({ created_at: 1, sender_id: "camille" }),
    ];

    const rows = buildMessageRows(messages, { userId: "camille", otherReadAt });

    expect(rows.map(({ deliveryStatus }) => deliveryStatus)).toEqual(expectedStatuses);
  });
});

test("30 messages are signed in batches that the command accepts", async () => {
  const runCommand = jest.fn().mockResolvedValue([]);
  const messages = Array.from({ length: 30 }, (value, index) => buildMessage({ id: `message${index}` }));

  await signMessageMedia({ runCommand }, "lea", messages);

  expect(runCommand.mock.calls.map(([, input]) => input.messages.length)).toEqual([20, 10]);
});

test.each([
  [undefined, 0],
  [-160, 0],
  [-25, 50],
  [3, 100],
])("a metering of %s dBFS is level %i", (decibels, expectedLevel) => {
  expect(convertToLevel(decibels)).toBe(expectedLevel);
});

test("each bar of a waveform is the mean of its levels", () => {
  expect(computeWaveform([...new Array(55).fill(10), 90])).toEqual([...new Array(27).fill(10), 50]);
});

test("the waveform of a short recording has every bar", () => {
  expect(computeWaveform([40, 40, 40])).toEqual(new Array(28).fill(40));
});

test.each([
  [8200, "0:08"],
  [59_900, "1:00"],
])("%i ms is formatted as %s", (durationMs, expectedText) => {
  expect(formatDuration(durationMs)).toBe(expectedText);
});
