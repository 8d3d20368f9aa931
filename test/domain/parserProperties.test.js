import fc from "fast-check";
import { DEPARTMENTS } from "../../functions/domain/areas";
import { parseNumber } from "../../functions/domain/numbers";
import { formatPlate, normalizePlate } from "../../functions/domain/plates";
import { findCommunes } from "../../functions/domain/postalCodes";
import { normalizeHandle } from "../../functions/domain/profiles";
import { matchesSearch } from "../../functions/domain/search";

const numberText = fc.string({ unit: fc.constantFrom(..."0123456789 .,-e€") });
const anyText = fc.string({ unit: "binary" });

function checkProperty(...propertyArguments) {
  fc.assert(fc.property(...propertyArguments), { seed: 1, numRuns: 300 });
}

describe("parseNumber", () => {
  test.each(["fr-FR", "en-GB", "de-DE"])("reads any price formatted for %s", (locale) => {
    const formatter = new Intl.NumberFormat(locale);

    checkProperty(fc.nat(1_000_000_000), fc.constantFrom("", "€", " euros"), (centCount, unit) => {
      expect(parseNumber(formatter.format(centCount / 100) + unit)).toBe(centCount / 100);
    });
  });

  test("returns null or a non-negative number for any text", () => {
    checkProperty(fc.oneof(numberText, anyText), (text) => {
      expect(Number(parseNumber(text))).toBeGreaterThanOrEqual(0);
    });
  });
});

describe("a plate", () => {
  const letters = fc.stringMatching(/^[A-Za-z]{2}$/);
  const groups = fc.tuple(letters, fc.stringMatching(/^\d{3}$/), letters);

  test("is normalized whatever its case and separator", () => {
    checkProperty(groups, fc.constantFrom("", " ", "-", " – ", "."), (parts, separator) => {
      expect(normalizePlate(parts.join(separator))).toBe(parts.join("-").toUpperCase());
    });
  });

  test("is unchanged by a second formatting", () => {
    checkProperty(fc.string(), (text) => {
      expect(formatPlate(formatPlate(text))).toBe(formatPlate(text));
    });
  });
});

describe("findCommunes", () => {
  test("ignores a space at any index", () => {
    checkProperty(fc.stringMatching(/^\d{3}00$/), fc.nat(5), (digits, index) => {
      expect(findCommunes(`${digits.slice(0, index)} ${digits.slice(index)}`)).toEqual(findCommunes(digits));
    });
  });

  test("finds nothing for a text that contains a letter", () => {
    checkProperty(anyText, (text) => {
      expect(findCommunes(`${text}a`)).toEqual([]);
    });
  });
});

test("normalizeHandle ignores the case, a leading @ and surrounding spaces", () => {
  checkProperty(fc.stringMatching(/^[a-z0-9._]{3,20}$/), (handle) => {
    expect(normalizeHandle(` @${handle.toUpperCase()} `)).toBe(handle);
  });
});

test("a département matches any prefix of its name typed in capitals without accents", () => {
  checkProperty(fc.constantFrom(...DEPARTMENTS), fc.integer({ min: 1, max: 30 }), ({ name }, length) => {
    const searchText = name
      .slice(0, length)
      .normalize("NFD")
      .replace(/\p{Mark}/gu, "")
      .toUpperCase();

    expect(matchesSearch(name, searchText)).toBe(true);
  });
});
