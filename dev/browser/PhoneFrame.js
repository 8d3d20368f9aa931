export const MAX_PHONE_WIDTH = 500;

/** Loads the page again in a phone-sized iframe, so that window dimensions and modals are those of a phone. */
export function PhoneFrame() {
  return (
    <div className="phone-frame">
      <iframe title="Pleins Phares" src={window.location.href} />
    </div>
  );
}
