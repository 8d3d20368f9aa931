import { hasStartChanged, hasVenueChanged } from "../../functions/domain/gatheringChanges";
import { buildGathering } from "../support/builders";

test.each([
  { address: "Place Guichart" },
  { address: "Plcae Guichard" },
  { address: "place guichard" },
  { address: "Place Guichard, côté Bourse du travail" },
  { lat: 45.762 },
])("%j corrects Place Guichard", (changes) => {
  expect(hasVenueChanged(buildGathering(), buildGathering(changes))).toBe(false);
});

test.each([{ address: "Place Voltaire" }, { lat: 45.77 }])("%j replaces Place Guichard", (changes) => {
  expect(hasVenueChanged(buildGathering(), buildGathering(changes))).toBe(true);
});

test("dropping the seconds of a start, as the form does, does not change it", () => {
  expect(
    hasStartChanged({ starts_at: new Date("2027-04-11T07:00:42Z") }, { starts_at: new Date("2027-04-11T07:00:00Z") }),
  ).toBe(false);
});
