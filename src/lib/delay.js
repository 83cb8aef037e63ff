export function waitForDelay(delayMs) {
  return new Promise(resolve => setTimeout(resolve, delayMs));
}
