import { assertFails, assertSucceeds } from "@firebase/rules-unit-testing";
import { buildListing } from "../support/builders";
import { getFirestoreAs } from "../support/rules";
import { writeDocuments } from "../support/server";

function queryListings(status) {
  return getFirestoreAs("max").collection("listings").where("is_hidden", "==", false).where("status", "==", status);
}

beforeEach(() =>
  writeDocuments({
    "listings/active": buildListing(),
    "listings/sold": buildListing({ status: "sold" }),
    "listings/hidden": buildListing({ is_hidden: true }),
  }),
);

test.each(["active", "sold"])("the %s listing is readable by id", (listingId) =>
  assertSucceeds(getFirestoreAs("max").doc(`listings/${listingId}`).get()),
);

test("a listing is not readable when signed out", () => assertFails(getFirestoreAs(null).doc("listings/active").get()));

test("a hidden listing is not readable", () => assertFails(getFirestoreAs("max").doc("listings/hidden").get()));

test("active listings can be listed", () => assertSucceeds(queryListings("active").limit(100).get()));

test("sold listings cannot be listed", () => assertFails(queryListings("sold").limit(20).get()));

test("a list of more than 100 listings is denied", () => assertFails(queryListings("active").limit(101).get()));

describe.each(["lea", "max"])("from the app, %s", (userId) => {
  test("cannot create a listing", () =>
    assertFails(
      getFirestoreAs(userId)
        .doc("listings/new")
        .set(buildListing({ seller_id: userId })),
    ));

  test("cannot update a listing", () =>
    assertFails(getFirestoreAs(userId).doc("listings/active").update({ price_eur: 1 })));

  test("cannot delete a listing", () => assertFails(getFirestoreAs(userId).doc("listings/active").delete()));
});
