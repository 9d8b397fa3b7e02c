/** Every prompt resolves with the result given to `setResult`. `promptCount` counts the prompts. */
export function createFakeBiometrics(values = new Map()) {
  async function showPrompt() {
    biometrics.promptCount += 1;
    return values.get('result') ?? 'authenticated';
  }

  const biometrics = {
    promptCount: 0,
    enrollUser: showPrompt,
    authenticateUser: showPrompt,
    setResult: (result) => values.set('result', result),
  };
  return biometrics;
}
