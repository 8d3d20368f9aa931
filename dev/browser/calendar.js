export async function requestAccess() {
  return true;
}

export async function openEventForm({ title, startDate, timeZone }) {
  const start = startDate.toLocaleString("en-GB", { timeZone });
  window.alert(`A phone opens its calendar on "${title}", ${start} (${timeZone}).`);
}
