export function createFakeHaptics() {
  const playedKinds = [];
  return {
    playedKinds,
    playFeedback(kind) {
      playedKinds.push(kind);
    },
  };
}
