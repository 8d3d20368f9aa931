const FAILING_PLATE = "ZZ-999-ZZ";
const VEHICLES_BY_PLATE = {
  "AA-123-AA": { category: "car", make: "Subaru", model: "Impreza WRX STI", year: 2004, power_hp: 265 },
  "AB-123-CD": { category: "car", make: "Alpine", model: "A110", year: 2018, power_hp: 252 },
  "MT-007-YA": { category: "moto", make: "Yamaha", model: "MT-07", year: 2021, power_hp: 73 },
  "DS-021-CT": { category: "car", make: "Citroën", model: "DS 21", year: 1968, power_hp: null },
};

/** A PlateLookup that knows VEHICLES_BY_PLATE and rejects for FAILING_PLATE. */
export function createFakePlateLookup() {
  return {
    async findVehicle(plate) {
      if (plate === FAILING_PLATE) {
        throw new Error(`simulated failure for plate ${plate}`);
      }
      return VEHICLES_BY_PLATE[plate] ?? null;
    },
  };
}
