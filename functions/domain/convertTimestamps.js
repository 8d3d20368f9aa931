/**
 * Returns a copy of `value` in which `convertTimestamp` has replaced every instance of `Timestamp`, at any depth.
 * The client and Admin SDKs each have their own Timestamp class.
 */
export function convertTimestamps(value, Timestamp, convertTimestamp) {
  function convertValue(child) {
    if (child instanceof Timestamp) {
      return convertTimestamp(child);
    }
    if (Array.isArray(child)) {
      return child.map(convertValue);
    }
    if (child !== null && typeof child === "object") {
      return Object.fromEntries(Object.entries(child).map(([key, field]) => [key, convertValue(field)]));
    }
    return child;
  }
  return convertValue(value);
}
