// Why there is no position, and what the rider can do. Undefined while there is one, or one may yet come.
export function locationTrouble({ permission, failed, enable, retry }) {
  if (permission !== 'granted') {
    return { title: 'Location is off', action: { label: 'Enable location', onPress: enable } };
  }
  return failed
    ? { title: "We can't find you", action: { label: 'Try again', onPress: retry } }
    : undefined;
}
