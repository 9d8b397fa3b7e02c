/** Returns the text of a patient's data export. `sections` holds its records by collection name, or other keys. */
export function buildExportText(sections = {}) {
  return JSON.stringify({
    format: 'semblante-export',
    version: 1,
    exportedAt: '2025-01-10T12:00:00Z',
    account: {id: '5b1f0c52-7d3e-4a86-9c41-2e8f6a0d7b93', role: 'patient'},
    applications: [],
    homeProducts: [],
    routineChecks: [],
    photos: [],
    ...sections,
  });
}
