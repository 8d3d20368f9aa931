// react-native-android-widget calls these components as plain functions: no hooks, no fragments and no null result.
import { colors, fonts } from "@themes";
import { FlexWidget, SvgWidget, TextWidget } from "react-native-android-widget";

const MIN_MEDIUM_WIDTH_DP = 250;
const MIN_REGULAR_HEIGHT_DP = 150;
const SMALL_TITLE_SIZES = { regular: 23, reduced: 18 };
const MEDIUM_TITLE_SIZES = { regular: 28, reduced: 20 };
const ICON_SHAPES = {
  logo: '<path d="M25 9c12 0 21 6 21 15s-9 15-21 15c-2 0-3-7-3-15s1-15 3-15z"/><path d="M7 13h9M3 20.3h12M3 27.7h12M7 35h9" stroke-width="3.6" stroke-linecap="round"/>',
  message: '<path d="M24 5a19 19 0 1 1-9.6 35.4L5 43l2.6-9.4A19 19 0 0 1 24 5z"/>',
  bell: '<path d="M24 4c8 0 12 6 12 14 0 11 5 12 5 17H7c0-5 5-6 5-17 0-8 4-14 12-14zM18 39h12a6 6 0 0 1-12 0z"/>',
};

function buildLinkProps(url, accessibilityLabel) {
  return { clickAction: "OPEN_URI", clickActionData: { uri: url }, accessibilityLabel };
}

function Icon({ name, size, color }) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 48 48" fill="${color}" stroke="${color}" stroke-width="0">${ICON_SHAPES[name]}</svg>`;
  return <SvgWidget svg={svg} style={{ width: size, height: size }} />;
}

// The widget is a bitmap of a fixed size, which would clip enlarged text.
function Text(props) {
  return <TextWidget allowFontScaling={false} maxLines={1} truncate="END" {...props} />;
}

function Header({ unreadTotal }) {
  return (
    <FlexWidget style={styles.row}>
      <Icon name="logo" size={26} color={colors.accent} />
      <FlexWidget style={styles.spacer} />
      {unreadTotal?.count > 0 && <Text text={unreadTotal.badge} style={styles.unreadBadge} />}
    </FlexWidget>
  );
}

function UnreadTile({ unread, iconName }) {
  return (
    <FlexWidget style={styles.tile} {...buildLinkProps(unread.url, unread.label)}>
      <Icon name={iconName} size={20} color={unread.count > 0 ? colors.accent : colors.textSecondary} />
      <Text text={unread.badge} style={styles.tileCount} />
    </FlexWidget>
  );
}

/** Takes the result of buildWidgetProps, and the widget's `width` and `height` in dp. */
export function AndroidWidget({ width, height, ...props }) {
  const { url, overline, title, isTitleLong, message, department, commune, unreadTotal } = props;
  const isSmall = width < MIN_MEDIUM_WIDTH_DP;
  const isCompact = height < MIN_REGULAR_HEIGHT_DP;
  const titleSizes = isSmall ? SMALL_TITLE_SIZES : MEDIUM_TITLE_SIZES;
  const titleStyle = { ...styles.title, fontSize: isCompact || isTitleLong ? titleSizes.reduced : titleSizes.regular };
  const overlineStyle = { ...styles.overline, ...((isSmall || isCompact) && styles.narrowOverline) };
  // The launcher receives the widget as a bitmap, so TalkBack reads only this label.
  const label = [title, overline, commune, message, unreadTotal.label].filter(Boolean).join(", ");

  return (
    <FlexWidget style={{ ...styles.container, padding: isCompact ? 9 : 14 }} {...buildLinkProps(url, label)}>
      <FlexWidget style={styles.content}>
        {(isSmall || !overline) && <Header unreadTotal={isSmall ? unreadTotal : null} />}
        {isSmall && <FlexWidget style={styles.spacer} />}
        {overline && <Text text={overline} maxLines={isSmall && !isCompact ? 2 : 1} style={overlineStyle} />}
        {!isSmall && <FlexWidget style={styles.spacer} />}
        <Text text={title} maxLines={isTitleLong && !isCompact ? 3 : 2} style={titleStyle} />
        {message && !isCompact && <Text text={message} maxLines={2} style={styles.caption} />}
        {!isSmall && commune && (
          <FlexWidget style={{ ...styles.row, marginTop: isCompact ? 2 : 6 }}>
            <Text text={department} style={styles.departmentBadge} />
            <Text text={commune} style={styles.caption} />
          </FlexWidget>
        )}
      </FlexWidget>
      {!isSmall && (
        <FlexWidget style={styles.tiles}>
          <UnreadTile unread={props.unreadMessages} iconName="message" />
          <UnreadTile unread={props.unreadNotifications} iconName="bell" />
        </FlexWidget>
      )}
    </FlexWidget>
  );
}

const badgeStyle = { fontFamily: fonts.condensed, fontSize: 14, paddingHorizontal: 7, paddingVertical: 1 };

// `flex` is a LinearLayout weight, which shares out only the space left after each child's own size.
const styles = {
  container: {
    width: "match_parent",
    height: "match_parent",
    flexDirection: "row",
    borderRadius: 22,
    backgroundColor: colors.surface,
  },
  content: { flex: 1, width: 0, height: "match_parent" },
  row: { width: "match_parent", flexDirection: "row", alignItems: "center" },
  spacer: { flex: 1 },
  overline: { fontFamily: fonts.semiBold, fontSize: 13, letterSpacing: 0.6, color: colors.accent },
  narrowOverline: { fontFamily: fonts.condensed, letterSpacing: 0 },
  title: { fontFamily: fonts.condensed, color: colors.textPrimary },
  caption: { fontFamily: fonts.medium, fontSize: 13, color: colors.textSecondary },
  unreadBadge: { ...badgeStyle, borderRadius: 10, color: colors.textOnAccent, backgroundColor: colors.accent },
  departmentBadge: {
    ...badgeStyle,
    marginRight: 8,
    borderRadius: 5,
    color: colors.textPrimary,
    backgroundColor: colors.plateBlue,
  },
  tiles: { width: 84, height: "match_parent", marginLeft: 12, flexGap: 8 },
  tile: {
    flex: 1,
    width: "match_parent",
    height: 0,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    borderRadius: 14,
    backgroundColor: colors.surfaceRaised,
  },
  tileCount: { marginLeft: 6, fontFamily: fonts.condensed, fontSize: 22, color: colors.textPrimary },
};
