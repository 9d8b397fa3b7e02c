export function createFakeKeychain(values = new Map()) {
  return {
    readTokens: async () => JSON.parse(values.get('tokens') ?? 'null'),
    writeTokens: async (tokens) => values.set('tokens', JSON.stringify(tokens)),
    clearTokens: async () => values.delete('tokens'),
    readEndedSessions: async () => JSON.parse(values.get('endedSessions') ?? '[]'),
    writeEndedSessions: async (entries) => values.set('endedSessions', JSON.stringify(entries)),
  };
}
