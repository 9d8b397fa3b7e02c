export function createFakeAppSwitcher() {
  const appSwitcher = {
    isContentHidden: false,
    setContentHidden(isHidden) {
      appSwitcher.isContentHidden = isHidden;
    },
  };
  return appSwitcher;
}
