import { HStack, Image, Link, Spacer, Text, VStack } from "@expo/ui/swift-ui";
import {
  accessibilityElement,
  accessibilityHidden,
  accessibilityLabel,
  background,
  clipShape,
  containerBackground,
  fixedSize,
  font,
  foregroundStyle,
  frame,
  lineLimit,
  minimumScaleFactor,
  padding,
  widgetURL,
} from "@expo/ui/swift-ui/modifiers";

/**
 * Babel turns this function into a string that the widget extension evaluates. It can use only its arguments and the
 * exports of @expo/ui, so it repeats the theme's colours, and has no spread or rest syntax, which need Babel's helpers.
 * `props` comes from buildWidgetProps, and is empty in the system's placeholder.
 */
export function IosWidget(props, environment) {
  "widget";
  const colors = {
    surface: "#0F2A38",
    surfaceRaised: "#163B4F",
    textPrimary: "#FFFFFF",
    textSecondary: "#A9BFCB",
    textOnAccent: "#081923",
    accent: "#FFD85C",
    accentHalo: "#FFD85C33",
    plateBlue: "#1E4FD8",
  };
  const condensedFamily = "AvenirNextCondensed-Bold";
  const isSmall = environment.widgetFamily === "systemSmall";
  // A tinted Home Screen paints every opaque colour alike, which would hide text on an opaque fill.
  const isTinted = ["accented", "vibrant"].includes(environment.widgetRenderingMode);

  function renderText(text, color, fontOptions, maxLineCount) {
    return (
      <Text modifiers={[font(fontOptions), foregroundStyle(color), lineLimit(maxLineCount), minimumScaleFactor(0.7)]}>
        {text}
      </Text>
    );
  }

  function renderTitle() {
    const sizes = isSmall ? { regular: 22, reduced: 17 } : { regular: 28, reduced: 19 };
    const size = props.isTitleLong ? sizes.reduced : sizes.regular;
    return renderText(props.title, colors.textPrimary, { family: condensedFamily, size }, props.isTitleLong ? 3 : 2);
  }

  // The extension applies the modifiers of a Text twice, so padding goes on a stack around it.
  function renderBadge(text, label, textColor, fillColor, cornerRadius) {
    return (
      <HStack
        modifiers={[
          fixedSize(),
          padding({ horizontal: 6, vertical: 2 }),
          background(isTinted ? colors.accentHalo : fillColor),
          clipShape("roundedRectangle", cornerRadius),
          accessibilityElement(),
          accessibilityLabel(label),
        ]}
      >
        {renderText(text, isTinted ? colors.textPrimary : textColor, { size: 13, weight: "bold" }, 1)}
      </HStack>
    );
  }

  function renderHeader(total) {
    return (
      <HStack>
        <Image
          systemName="headlight.high.beam.fill"
          size={18}
          color={colors.accent}
          modifiers={[accessibilityHidden(true)]}
        />
        <Spacer />
        {isSmall && total?.count > 0 && renderBadge(total.badge, total.label, colors.textOnAccent, colors.accent, 10)}
      </HStack>
    );
  }

  function renderUnreadTile(unread, symbolName) {
    return (
      <Link destination={unread.url} modifiers={[accessibilityLabel(unread.label)]}>
        <HStack
          spacing={6}
          modifiers={[
            frame({ minWidth: 84, maxWidth: 84, maxHeight: Infinity }),
            background(isTinted ? colors.accentHalo : colors.surfaceRaised),
            clipShape("roundedRectangle", 14),
          ]}
        >
          <Image systemName={symbolName} size={16} color={unread.count > 0 ? colors.accent : colors.textSecondary} />
          {renderText(unread.badge, colors.textPrimary, { family: condensedFamily, size: 22 }, 1)}
        </HStack>
      </Link>
    );
  }

  // Before iOS 17, a widget has neither content margins nor a container background.
  const containerModifiers = environment.widgetContentMargins
    ? [containerBackground(colors.surface, "widget")]
    : [padding({ all: 16 }), background(colors.surface)];

  return (
    <HStack spacing={12} modifiers={containerModifiers.concat(props.url ? [widgetURL(props.url)] : [])}>
      <VStack
        alignment="leading"
        spacing={2}
        modifiers={[frame({ maxWidth: Infinity, maxHeight: Infinity, alignment: "leading" })]}
      >
        {(isSmall || !props.overline) && renderHeader(props.unreadTotal)}
        {isSmall && <Spacer minLength={0} />}
        {props.overline && renderText(props.overline, colors.accent, { size: 13, weight: "semibold" }, 1)}
        {!isSmall && <Spacer minLength={0} />}
        {props.title && renderTitle()}
        {props.message && renderText(props.message, colors.textSecondary, { size: 13 }, 2)}
        {!isSmall && props.commune && (
          <HStack spacing={8} modifiers={[padding({ top: 4 })]}>
            {renderBadge(props.department, props.department, colors.textPrimary, colors.plateBlue, 5)}
            {renderText(props.commune, colors.textSecondary, { size: 13, weight: "medium" }, 1)}
          </HStack>
        )}
      </VStack>
      {!isSmall && props.unreadMessages && (
        <VStack spacing={8}>
          {renderUnreadTile(props.unreadMessages, "message.fill")}
          {renderUnreadTile(props.unreadNotifications, "bell.fill")}
        </VStack>
      )}
    </HStack>
  );
}
