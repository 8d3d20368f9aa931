import { HStack, Image, ProgressView, Spacer, Text, VStack } from "@expo/ui/swift-ui";
import {
  accessibilityLabel,
  activityBackgroundTint,
  font,
  foregroundStyle,
  frame,
  labelsHidden,
  lineLimit,
  minimumScaleFactor,
  monospacedDigit,
  multilineTextAlignment,
  padding,
  tint,
  widgetURL,
} from "@expo/ui/swift-ui/modifiers";

/** The layouts of the Live Activity for buildLiveActivityProps, under the same constraints as IosWidget. */
export function IosLiveActivity(props, environment) {
  "widget";
  const colors = { surface: "#0F2A38", textPrimary: "#FFFFFF", textSecondary: "#A9BFCB", accent: "#FFD85C" };
  // The activity becomes stale when the phase of its props is over: see getStaleAt.
  const hasStarted = props.isOngoing || environment.isStale;
  const hasEnded = props.isOngoing && environment.isStale;
  const interval = hasStarted
    ? { lower: new Date(props.startsAt), upper: new Date(props.endsAt) }
    : { lower: new Date(props.dueAt), upper: new Date(props.startsAt) };

  function renderText(text, color, fontOptions, maxLineCount) {
    return <Text modifiers={[font(fontOptions), foregroundStyle(color), lineLimit(maxLineCount)]}>{text}</Text>;
  }

  // Each presentation shows the logo exactly once, so it carries the link: iOS allows one widgetURL per hierarchy.
  function renderLogo(size) {
    return (
      <Image
        systemName="headlight.high.beam.fill"
        size={size}
        color={colors.accent}
        modifiers={[widgetURL(props.url), accessibilityLabel("Pleins Phares")]}
      />
    );
  }

  // A timer takes all the width that it is offered, so its frame is fixed.
  function renderCountdown(size, width) {
    const modifiers = [
      font({ family: "AvenirNextCondensed-Bold", size }),
      monospacedDigit(),
      foregroundStyle(colors.accent),
      lineLimit(1),
      minimumScaleFactor(0.6),
      multilineTextAlignment("trailing"),
      frame({ width, alignment: "trailing" }),
    ];
    return hasEnded ? (
      <Text modifiers={modifiers}>{props.texts.ended}</Text>
    ) : (
      <Text timerInterval={interval} countsDown modifiers={modifiers} />
    );
  }

  function renderCountdownLabel(size) {
    const label = hasStarted ? props.texts.endsIn : props.texts.startsIn;
    return !hasEnded && renderText(label, colors.textSecondary, { size }, 1);
  }

  function renderLabelledCountdown() {
    return (
      <VStack alignment="trailing" spacing={0}>
        {renderCountdownLabel(13)}
        {renderCountdown(30, 100)}
      </VStack>
    );
  }

  function renderDetails(maxLineCount) {
    return (
      <VStack alignment="leading" spacing={2}>
        {renderText(props.title, colors.textPrimary, { size: 16, weight: "semibold" }, maxLineCount)}
        {renderText(props.address, colors.textSecondary, { size: 13 }, maxLineCount)}
      </VStack>
    );
  }

  function renderProgress() {
    return (
      <ProgressView timerInterval={interval} countsDown={false} modifiers={[tint(colors.accent), labelsHidden()]} />
    );
  }

  return {
    banner: (
      <VStack spacing={10} modifiers={[padding({ all: 16 }), activityBackgroundTint(colors.surface)]}>
        <HStack spacing={10}>
          {renderLogo(22)}
          {renderDetails(2)}
          <Spacer minLength={0} />
          {renderLabelledCountdown()}
        </HStack>
        {renderProgress()}
      </VStack>
    ),
    // The watch's Smart Stack and CarPlay, from 152 points wide. Without this section, they would show `banner`.
    bannerSmall: (
      <VStack
        alignment="leading"
        spacing={0}
        modifiers={[padding({ horizontal: 10, vertical: 4 }), activityBackgroundTint(colors.surface)]}
      >
        <HStack spacing={4}>
          {renderCountdownLabel(11)}
          <Spacer minLength={0} />
          {renderCountdown(19, 64)}
        </HStack>
        <HStack spacing={4}>
          {renderLogo(11)}
          {renderText(props.title, colors.textPrimary, { size: 14, weight: "semibold" }, 1)}
        </HStack>
        {renderText(props.address, colors.textSecondary, { size: 11 }, 1)}
      </VStack>
    ),
    compactLeading: renderLogo(14),
    compactTrailing: renderCountdown(15, 52),
    minimal: renderLogo(12),
    expandedLeading: <HStack modifiers={[padding({ all: 8 })]}>{renderLogo(22)}</HStack>,
    expandedTrailing: <HStack modifiers={[padding({ trailing: 8 })]}>{renderLabelledCountdown()}</HStack>,
    expandedBottom: (
      <VStack alignment="leading" spacing={8} modifiers={[padding({ horizontal: 8 })]}>
        {renderDetails(1)}
        {renderProgress()}
      </VStack>
    ),
  };
}
