export function waitForMacrotask(): Promise<void> {
  return new Promise(resolve => setTimeout(resolve, 0));
}
