export function createFakeSplashScreen() {
  const splashScreen = {
    isHidden: false,
    hide() {
      splashScreen.isHidden = true;
    },
  };
  return splashScreen;
}
