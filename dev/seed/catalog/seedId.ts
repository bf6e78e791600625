const ID_PREFIXES = {retailer: '5eed0001', offer: '5eed0002', deal: '5eed0003'};

export function createSeedId(
  kind: keyof typeof ID_PREFIXES,
  serialNumber: number,
): string {
  return `${ID_PREFIXES[kind]}-0000-4000-8000-${String(serialNumber).padStart(12, '0')}`;
}
