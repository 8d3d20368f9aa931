import { buildViewport } from "@core/location/viewport";
import { buildClusterViewport, getLoadedBounds, selectMapContent } from "@core/map/mapContent";

function buildPins(count, pin) {
  return Array.from({ length: count }, (value, index) => ({ id: `${pin.dept}-${index}`, ...pin }));
}

const PINS = [
  ...buildPins(300, { dept: "69", lat: 45.76, lng: 4.85 }),
  ...buildPins(200, { dept: "38", lat: 45.19, lng: 5.72 }),
  ...buildPins(50, { dept: "33", lat: 44.84, lng: -0.58 }),
];

test("groups many pins by region at the scale of the country", () => {
  const { groups } = selectMapContent(PINS, [-12, 36, 17, 56]);

  expect(groups.map(({ key, pins }) => [key, pins.length])).toEqual([
    ["region-84", 500],
    ["region-75", 50],
  ]);
});

test("groups many pins by département at the scale of a region", () => {
  const { groups } = selectMapContent(PINS, [3, 44, 7, 47]);

  expect(groups.map(({ key, pins }) => [key, pins.length])).toEqual([
    ["dept-69", 300],
    ["dept-38", 200],
  ]);
});

test("keeps only the nearby pins once they are few enough to cluster", () => {
  expect(selectMapContent(PINS, [-2, 44, 1, 46]).pins).toHaveLength(50);
});

test("a press on a wide region splits it into départements", () => {
  const pins = [
    ...buildPins(300, { dept: "15", lat: 44.93, lng: 2.44 }),
    ...buildPins(300, { dept: "74", lat: 45.92, lng: 6.87 }),
  ];

  const viewport = buildClusterViewport(pins, buildViewport([-5.2, 41.3, 9.6, 51.1]));

  expect(selectMapContent(pins, getLoadedBounds(viewport)).groups).toMatchObject([
    { key: "dept-15" },
    { key: "dept-74" },
  ]);
});
