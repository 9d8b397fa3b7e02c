/** Returns the text of a patient's data export. `sections` holds its records by collection name, or other keys. */
export function buildExportText(sections = {}) {
  return JSON.stringify({
    format: 'semblante-export',
    version: 1,
    exportedAt: '2025-01-10T12:00:00Z',
    account: {role: 'patient'},
    applications: [],
    homeProducts: [],
    routineChecks: [],
    photos: [],
    ...sections,
  });
}
