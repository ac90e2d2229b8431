/** Collects each report in `reports`. */
export function createFakeCrashReporter() {
  const reports = [];
  return { reports, reportError: (operation, error) => reports.push({ operation, error }) };
}
