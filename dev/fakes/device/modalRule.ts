let hasPresentedModal = (): boolean => false;

/** `detectModal` reports whether the renderer has a Modal that is open or still closing. */
export function setModalDetector(detectModal: () => boolean): void {
  hasPresentedModal = detectModal;
}

/** Fails where iOS can freeze. It also logs, because the app turns a rejection into a toast. */
export function assertNoModal(methodName: string): void {
  if (hasPresentedModal()) {
    const message = `${methodName} opened a system sheet over a Modal that is open or closing`;
    console.error(message);
    throw new Error(message);
  }
}
